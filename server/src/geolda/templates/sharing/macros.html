{% macro render_open_graph(path, title, description, image) %}
  <meta name="description" content="{{ description }}" />
  <meta property="og:site_name" content="Geolda" />
  <meta property="og:type" content="website" />
  <meta property="og:locale" content="{{ text.locale }}" />
  <meta property="og:url" content="{{ public_url }}/share/{{ path }}" />
  <meta property="og:title" content="{{ title }}" />
  <meta property="og:description" content="{{ description }}" />
  {% if image %}
    {# The JPEG, because some messengers do not preview WebP. #}
    <meta property="og:image" content="{{ public_url }}{{ image.url }}" />
    <meta property="og:image:width" content="{{ image.width }}" />
    <meta property="og:image:height" content="{{ image.height }}" />
    <meta name="twitter:card" content="summary_large_image" />
  {% endif %}
{% endmacro %}

{% macro render_avatar(user) %}
  {% if user.avatar_url %}
    <img class="avatar" src="{{ user.avatar_url }}" alt="" />
  {% else %}
    <span class="avatar" aria-hidden="true">{{ user.display_name | first | upper }}</span>
  {% endif %}
{% endmacro %}

{% macro render_app_link(path, label) %}
  <a class="button" href="geolda://{{ path }}">{{ label }}</a>
  <p class="secondary hint">{{ text.app_hint }}</p>
{% endmacro %}
