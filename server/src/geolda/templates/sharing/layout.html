{% extends "base.html" %}

{% block head %}
  {# Some artists are children, so search engines are asked to keep these pages out of their index. #}
  <meta name="robots" content="noindex" />
  {% block metadata %}{% endblock %}
  <style>
    {% include "sharing/sharing.css" %}
  </style>
{% endblock %}
