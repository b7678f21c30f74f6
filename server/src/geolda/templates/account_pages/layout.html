{% extends "base.html" %}
{% from "account_pages/macros.html" import translate, render_token_form with context %}
{% block head %}
<meta name="robots" content="noindex" />
<style>
  {% include "account_pages/account.css" %}
</style>
{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
{% block body %}{% endblock %}
<footer class="secondary">
  {{ translate("Questions:", "문의:") }} <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>
</footer>
{% endblock %}
