{% extends "base.html" %}
{% from "parts/macros.html" import render_figure, render_stamp %}
{% set title = trip.title %}
{% set description = trip.summary or "A trip by " ~ trip.author.display_name %}
{% set page_path = "/t/" ~ trip.share_slug %}
{% set preview_path = page_path ~ "/preview.jpg" %}
{% set is_unlisted = trip.visibility != "public" %}
{% set has_route = trip.days|sum(attribute="spots", start=[])|rejectattr("lat", "none")|first is defined %}

{% block scripts %}<script type="module" src="{{ get_asset_url('tripPage.js') }}"></script>{% endblock %}
{% block body_class %}trip-page{% if has_route %} has-route{% endif %}{% endblock %}
{% block masthead_action %}<a class="button" href="waypost://t/{{ trip.share_slug }}">Open in the app</a>{% endblock %}

{% block content %}
<header class="cover">
  {% if trip.cover %}
  <img src="{{ trip.cover.photo_url }}?maxEdgePx=1024" srcset="{{ trip.cover.photo_url|build_srcset(trip.cover.width, trip.cover.height) }}" sizes="(max-width: 599px) and (min-resolution: 2dppx) 340px, {{ '(min-width: 960px) 61vw, 100vw' if has_route else '100vw' }}" width="{{ trip.cover.width }}" height="{{ trip.cover.height }}" fetchpriority="high" alt="">
  {% else %}
  <img src="{{ get_asset_url('landscape.svg') }}" width="600" height="400" alt="">
  {% endif %}
  <div class="cover-text">
    {% if trip.countries %}
    <p class="eyebrow">{{ trip.countries|join(" · ") if trip.countries|length <= 4 else trip.countries|length ~ " countries" }}</p>
    {% endif %}
    <h1 dir="auto"{% if trip.title|length > 36 %} class="is-long"{% endif %}>{{ trip.title }}</h1>
    <p class="byline">
      {% if trip.days %}{{ trip.start_date|format_date_range(trip.end_date) }} · {% endif %}
      by <a href="/u/{{ trip.author.handle }}" rel="author"><bdi>{{ trip.author.display_name }}</bdi></a>
    </p>
  </div>
</header>

{% if trip.summary or trip.days %}
<div class="trip-intro">
  {% if trip.summary %}<p class="trip-summary" dir="auto">{{ trip.summary }}</p>{% endif %}
  {% if trip.days %}
  <ul class="figures" aria-label="The trip in figures">
    {{ render_figure(trip.day_count, "day") }}
    {{ render_figure(trip.spot_count, "spot") }}
    {{ render_figure(trip.city_count, "city", "cities") }}
    {{ render_figure(trip.distance_km, "km", "km") }}
  </ul>
  {% endif %}
</div>
{% endif %}

{% if has_route %}{% include "parts/route.html" %}{% endif %}

{% if trip.days %}
{% if trip.days|length > 1 %}
<nav class="day-navigation" aria-label="Days">
  {% for day in trip.days %}<a href="#day-{{ day.day_index }}">Day {{ day.day_index }}</a>{% endfor %}
</nav>
{% endif %}
{% for day in trip.days %}{{ render_day(day, trip.time_zone) }}{% endfor %}
<div class="trip-end">
  {{ render_stamp("W", "Waypost", trip.end_date.strftime("%b %Y")) }}
  <div>
    <p class="eyebrow">Words and photos</p>
    <p class="trip-end-author"><bdi>{{ trip.author.display_name }}</bdi></p>
    <a href="/u/{{ trip.author.handle }}">See their public trips</a>
  </div>
</div>
{% include "parts/lightbox.html" %}
{% else %}
<div class="notice">
  {{ render_stamp("W", "Waypost", "Bon voyage") }}
  <h2>No photos yet</h2>
  <p>This trip is just getting started. Come back soon to follow it day by day.</p>
</div>
{% endif %}
{% endblock %}
