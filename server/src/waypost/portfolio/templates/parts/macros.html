{% macro render_icon(name) %}
{% set paths = {
  "close": "M6 6l12 12M18 6L6 18",
  "previous": "M15 5l-7 7 7 7",
  "next": "M9 5l7 7-7 7",
  "plus": "M5 12h14M12 5v14",
  "minus": "M5 12h14",
  "route": "M7 19a2 2 0 1 0 0 .1M7 19h9a3.5 3.5 0 0 0 0-7H8a3.5 3.5 0 0 1 0-7h9a2 2 0 1 1 0 .1",
  "enlarge": "M14 4h6v6M20 4l-6 6M10 20H4v-6M4 20l6-6",
} %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{% endmacro %}

{% macro render_icon_button(action, icon, label) %}
<button class="icon-button" type="button" data-action="{{ action }}" aria-label="{{ label }}" title="{{ label }}">{{ render_icon(icon) }}</button>
{% endmacro %}

{% macro render_figure(value, singular, plural=none) %}
{% if value %}
<li><strong>{{ value|format_number }}</strong> {{ value|select_noun(singular, plural) }}</li>
{% endif %}
{% endmacro %}

{# `code` is unique on its page, because it forms the ids of the text paths. #}
{% macro render_stamp(code, top_text, bottom_text) %}
<svg class="stamp" viewBox="0 0 120 120" role="img" aria-label="{{ top_text }}, {{ bottom_text }}">
  <circle cx="60" cy="60" r="58" stroke-width="2"/>
  <circle cx="60" cy="60" r="54" stroke-width="0.75"/>
  <circle cx="60" cy="60" r="31" stroke-dasharray="2 3"/>
  <path id="stamp-top-{{ code }}" d="M40.5 93.8a39 39 0 1 1 39 0"/>
  <path id="stamp-bottom-{{ code }}" d="M14 60a46 46 0 0 0 92 0"/>
  <text><textPath href="#stamp-top-{{ code }}" startOffset="50%"{% if top_text|length > 16 %} textLength="140" lengthAdjust="spacingAndGlyphs"{% endif %}>{{ top_text|upper }}</textPath></text>
  <text><textPath href="#stamp-bottom-{{ code }}" startOffset="50%">{{ bottom_text|upper }}</textPath></text>
  <text class="stamp-code" x="60" y="68">{{ code }}</text>
</svg>
{% endmacro %}

{% macro render_card_photo(photo, sizes, loading="lazy") %}
<img loading="{{ loading }}" src="{{ photo.url }}?maxEdgePx=480" srcset="{{ photo.url|build_srcset(photo.width, photo.height) }}" sizes="{{ sizes }}" width="{{ photo.width }}" height="{{ photo.height }}" alt="">
{% endmacro %}

{% macro render_trip_cards(trips, show_author) %}
<ul class="trip-cards">
  {% for trip in trips %}
  <li class="trip-card">
    <div class="trip-card-photos">
      {% for photo in trip.photos %}{{ render_card_photo(photo, "360px" if loop.first else "160px") }}{% endfor %}
    </div>
    <div class="trip-card-text">
      <p class="eyebrow">{{ trip.start_date|format_date_range(trip.end_date) }}</p>
      <h3 dir="auto"><a href="/t/{{ trip.share_slug }}">{{ trip.title }}</a></h3>
      <p>{{ trip.places|format_route(4) }}</p>
      <p class="caption">
        {{ trip.day_count|format_count("day") }} · {{ trip.spot_count|format_count("spot") }}
        {% if show_author %}· by <bdi>{{ trip.author.display_name }}</bdi>{% endif %}
      </p>
    </div>
  </li>
  {% endfor %}
</ul>
{% endmacro %}
