{% extends "base.html" %}
{% from "parts/macros.html" import render_figure, render_stamp, render_trip_cards %}
{% set title = author.display_name %}
{% set description = "The travel journal of " ~ author.display_name %}
{% set page_path = "/u/" ~ author.handle %}
{% set preview_path = "/t/" ~ trips[0].share_slug ~ "/preview.jpg" if trips else "/preview.jpg" %}
{% set is_unlisted = not trips %}

{% block content %}
<header class="author-header">
  <div>
    {% if author.avatar_url %}
    <img class="avatar" src="{{ author.avatar_url }}" width="80" height="80" alt="">
    {% else %}
    <div class="avatar" aria-hidden="true">{{ author.display_name|first|upper }}</div>
    {% endif %}
    <p class="eyebrow">The travel journal of</p>
    <h1><bdi>{{ author.display_name }}</bdi></h1>
    {% if trips %}
    <ul class="figures" aria-label="Public trips in figures">
      {{ render_figure(trips|length, "trip") }}
      {{ render_figure(countries|length, "country", "countries") }}
      {{ render_figure(trips|sum(attribute="day_count"), "day") }}
      {{ render_figure(trips|sum(attribute="spot_count"), "spot") }}
    </ul>
    {% endif %}
  </div>
  {% if countries %}
  <svg class="world-map" viewBox="0 0 960 440" role="img" aria-label="World map of the countries visited">
    <image href="{{ get_asset_url('world.svg') }}" width="960" height="440"/>
    {% for country in countries %}<path d="{{ country.outline }}"><title>{{ country.name }}</title></path>{% endfor %}
  </svg>
  {% endif %}
</header>

{% if trips %}
<section class="page-section">
  <h2>Trips</h2>
  {{ render_trip_cards(trips|sort(attribute="start_date", reverse=true), show_author=false) }}
</section>
{% else %}
<div class="notice page-section">
  {{ render_stamp("W", "Waypost", "Bon voyage") }}
  <h2>No public trips yet</h2>
  <p>Trips appear here when they are made public.</p>
  <a class="button" href="/#recent-trips">See other travellers’ trips</a>
</div>
{% endif %}

{% if countries %}
<section class="page-section">
  <h2>Stamps</h2>
  <ul class="stamps">
    {% for country in countries %}
    <li>{{ render_stamp(country.code, country.name, country.first_trip_date.strftime("%b %Y")) }}</li>
    {% endfor %}
  </ul>
</section>
{% endif %}
{% endblock %}
