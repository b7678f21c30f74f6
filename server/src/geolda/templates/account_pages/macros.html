{% macro translate(english, korean) %}{{ korean if language == "ko" else english }}{% endmacro %}

{% macro render_token_form(action, label, is_destructive) %}
<form method="post" action="{{ action }}">
  <input type="hidden" name="token" value="{{ token }}" />
  <button class="button{{ ' destructive' if is_destructive else '' }}">{{ label }}</button>
</form>
{% endmacro %}
