{% extends "sharing/layout.html" %}
{% import "sharing/macros.html" as macros with context %}

{% block title %}{{ text.not_found_title }}{% endblock %}

{% block content %}
  <article class="card not-found">
    <svg width="136" height="136" viewBox="0 0 136 136" fill="none" aria-hidden="true">
      <circle cx="68" cy="68" r="68" fill="var(--primary-tint)" />
      <g transform="rotate(8 68 32)" stroke="var(--primary)" stroke-width="4">
        <path d="M50 54 68 32l18 22" />
        <rect x="36" y="54" width="64" height="46" rx="6" fill="var(--surface)" />
      </g>
      <circle cx="68" cy="32" r="5" fill="var(--price)" />
    </svg>
    <h1>{{ text.not_found_title }}</h1>
    <p class="secondary">{{ text.not_found_message }}</p>
    {{ macros.render_app_link("explore", text.explore_works) }}
  </article>
{% endblock %}
