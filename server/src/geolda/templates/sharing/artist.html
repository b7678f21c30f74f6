{% extends "sharing/layout.html" %}
{% import "sharing/macros.html" as macros with context %}

{% set path = "artists/%s" | format(artist.id) %}
{% set cover = artist.latest_work and artist.latest_work.cover %}

{% block title %}{{ artist.display_name }}{% endblock %}

{% block metadata %}
  {{ macros.render_open_graph(path, artist.display_name, artist.bio or text.tagline, cover) }}
{% endblock %}

{% block content %}
  <article class="card profile">
    <div class="cover">
      {% if cover %}<img src="{{ cover.medium_url }}" alt="" />{% endif %}
    </div>
    {{ macros.render_avatar(artist) }}
    <h1>{{ artist.display_name }}</h1>
    {% if artist.bio %}<p class="multiline">{{ artist.bio }}</p>{% endif %}
    <dl class="statistics">
      <div>
        <dt class="secondary">{{ text.works }}</dt>
        <dd>{{ "{:,}".format(artist.work_count) }}</dd>
      </div>
      <div>
        <dt class="secondary">{{ text.followers }}</dt>
        <dd>{{ "{:,}".format(artist.follower_count) }}</dd>
      </div>
      {% if artist.rating_avg %}
        <div>
          <dt class="secondary">{{ text.rating }}</dt>
          <dd>{{ "%.1f" | format(artist.rating_avg) }}</dd>
        </div>
      {% endif %}
    </dl>
    {{ macros.render_app_link(path, text.open_app) }}
  </article>
  {% if works %}
    <h2>{{ text.latest_works }}</h2>
    <div class="work-grid">
      {% for work in works %}
        <a class="card" href="/share/works/{{ work.id }}">
          {% if work.cover %}<img src="{{ work.cover.thumbnail_url }}" alt="" />{% endif %}
          <strong>{{ work.title }}</strong>
          {% if work.status in text.statuses %}
            <strong class="secondary">{{ text.statuses[work.status] }}</strong>
          {% else %}
            <strong class="price">{{ format_price(work.current_price, language) }}</strong>
          {% endif %}
        </a>
      {% endfor %}
    </div>
  {% endif %}
{% endblock %}
