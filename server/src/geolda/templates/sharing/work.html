{% extends "sharing/layout.html" %}
{% import "sharing/macros.html" as macros with context %}

{% set path = "works/%s" | format(work.id) %}
{% set price = format_price(work.current_price, language) %}
{% set status = text.statuses.get(work.status) %}
{% set auction_label = text.highest_offer if work.bid_count else text.starting_price %}
{% set price_label = auction_label if work.sale_type == "auction" else none %}

{% block title %}{{ work.title }}{% endblock %}

{% block metadata %}
  {% set description = [status, price_label, price, work.seller_name] | select | join(" · ") %}
  {{ macros.render_open_graph(path, work.title, description, work.cover) }}
{% endblock %}

{% block content %}
  <article class="card">
    {% if work.cover %}
      <figure class="work-image">
        <img src="{{ work.cover.medium_url }}" alt="{{ work.title }}" />
      </figure>
    {% endif %}
    <div>
      <h1>{{ work.title }}</h1>
      <p class="secondary details">
        {% if work.medium %}<span>{{ work.medium }}</span>{% endif %}
        {% if work.width_cm and work.height_cm %}
          <span>
            {%- for length_cm in [work.width_cm, work.height_cm, work.depth_cm] | select -%}
              {{ "%g" | format(length_cm) }} {{ "cm" if loop.last else "× " }}
            {%- endfor -%}
          </span>
        {% endif %}
        {% if work.year %}<span>{{ work.year }}</span>{% endif %}
      </p>
    </div>
    <div>
      {% if price_label %}<p class="secondary">{{ price_label }}</p>{% endif %}
      <p class="row">
        <strong class="price large">{{ price }}</strong>
        {% if status %}<span class="pill">{{ status }}</span>{% endif %}
      </p>
      {% if work.ends_at and not status %}
        <p class="secondary">{{ text.auction_end.format(work.ends_at.astimezone(time_zone)) }}</p>
      {% endif %}
    </div>
    {{ macros.render_app_link(path, text.open_app) }}
  </article>
  <section class="card">
    <a class="row" href="/share/artists/{{ work.seller_id }}">
      {{ macros.render_avatar(work.seller) }}
      <strong>{{ work.seller_name }}</strong>
    </a>
    {% if work.description %}<p class="multiline">{{ work.description }}</p>{% endif %}
  </section>
{% endblock %}
