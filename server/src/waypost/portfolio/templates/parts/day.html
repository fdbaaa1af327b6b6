{# 250px understates the width on a phone, so that a 3× screen loads no full-size photo. #}
{% set image_sizes_by_row_size = {
  1: "(min-width: 960px) 55vw, (min-width: 600px) 90vw, 250px",
  2: "(min-width: 960px) 33vw, (min-width: 600px) 55vw, 250px",
  3: "(min-width: 960px) 24vw, (min-width: 600px) 40vw, 250px",
} %}
<section class="day" id="day-{{ day.day_index }}">
  <header class="day-header">
    <h2>Day {{ day.day_index }} – <time datetime="{{ day.date }}">{{ day.date|format_day }}</time></h2>
    <p class="caption">
      {% if day.place_names %}{{ day.place_names|format_route(6) }} · {% endif %}
      {{ day.spots|length|format_count("spot") }}
      {% if day.distance_km %}· {{ day.distance_km|format_number }}&nbsp;km{% endif %}
    </p>
  </header>
  {% for row in day.spots|split_into_rows %}
  <div class="photo-row photo-row-{{ row|length }}">
    {% for spot in row %}
    {% set place = spot|format_place %}
    <figure class="spot {{ spot|classify_shape }}" id="spot-{{ spot.id }}"{% if spot.lat is not none %} data-lat="{{ spot.lat }}" data-lon="{{ spot.lon }}" data-place-name="{{ spot.place_name }}"{% endif %}>
      <a href="{{ spot.photo_url }}"><img loading="lazy" src="{{ spot.photo_url }}?maxEdgePx=480" srcset="{{ spot.photo_url|build_srcset(spot.width, spot.height) }}" sizes="{{ image_sizes_by_row_size[row|length] }}" width="{{ spot.width }}" height="{{ spot.height }}" alt="Photo from {{ place or 'day %d'|format(day.day_index) }}"></a>
      <figcaption>
        {% if spot.description %}<p class="spot-description" dir="auto">{{ spot.description }}</p>{% endif %}
        <p class="caption">{{ spot|format_local_time(time_zone) }}{% if place %} · {{ place }}{% endif %}</p>
      </figcaption>
    </figure>
    {% endfor %}
  </div>
  {% endfor %}
</section>
