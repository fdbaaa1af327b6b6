{% extends "base.html" %}
{% from "parts/macros.html" import render_card_photo, render_stamp, render_trip_cards %}
{% set title = "Your photos, told as a journey" %}
{% set description = "Waypost turns the photos on your phone into a day-by-day travel journal, with a route map to share and real postcards to send." %}
{% set page_path = "/" %}

{% block content %}
<header class="hero">
  <div>
    <p class="eyebrow">A travel journal</p>
    <h1>{{ title }}.</h1>
    <p class="lead">{{ description }}</p>
    {% if trips %}<a class="button" href="/t/{{ trips[0].share_slug }}">Read the latest trip</a>{% endif %}
  </div>
  <div class="hero-collage" aria-hidden="true">
    <img src="{{ get_asset_url('landscape.svg') }}" width="600" height="400" alt="">
    {% for trip in trips[:2] %}{{ render_card_photo(trip.photos[0], "340px", loading="eager") }}{% endfor %}
    {{ render_stamp("W", "Waypost", "Par avion") }}
  </div>
</header>

<section class="page-section" id="recent-trips">
  <h2>Recent trips</h2>
  {% if trips %}
  {{ render_trip_cards(trips, show_author=true) }}
  {% else %}
  <p class="lead">No public trips yet. Make one of yours public in the app and it will be the first.</p>
  {% endif %}
</section>

<section class="page-section">
  <h2>How it works</h2>
  <ol class="steps">
    <li>
      <h3>Add your photos</h3>
      <p>Each one becomes a spot, sorted into its day and named after its city. It works with no signal and uploads later.</p>
    </li>
    <li>
      <h3>Share the route</h3>
      <p>A trip stays private until you share it. Friends open your link in any browser, with no account.</p>
    </li>
    <li>
      <h3>Send a real postcard</h3>
      <p>Pick a photo and write a few lines. We have it printed and posted to their door.</p>
    </li>
  </ol>
</section>
{% endblock %}
