<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Geolda</title>
    {% block head %}{% endblock %}
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg width="28" height="28" viewBox="0 0 28 28" fill="none" aria-hidden="true">
          <path d="M8.5 11 14 4.5l5.5 6.5" stroke="currentColor" stroke-width="2" />
          <rect x="3.5" y="11" width="21" height="14.5" rx="2" stroke="currentColor" stroke-width="2.4" />
          <circle cx="14" cy="3.8" r="2.5" fill="#FF6B00" />
        </svg>
        Geolda
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
