{% from "parts/macros.html" import render_icon_button %}
<section class="route" aria-label="Route">
  <div class="route-map" role="group" aria-label="Route map"{% if tile_url %} data-tile-url="{{ tile_url }}"{% endif %}></div>
  <div class="map-controls">
    {{ render_icon_button("enlarge", "enlarge", "Larger map") }}
    {{ render_icon_button("shrink", "close", "Smaller map") }}
    {{ render_icon_button("fit", "route", "Show the whole route") }}
    {{ render_icon_button("zoom-in", "plus", "Zoom in") }}
    {{ render_icon_button("zoom-out", "minus", "Zoom out") }}
  </div>
  {# Replaces the map if JavaScript is disabled or the map's script fails to load. #}
  <div class="itinerary">
    <h2>The route</h2>
    <ol>
      {% for day in trip.days if day.place_names %}
      <li><a href="#day-{{ day.day_index }}"><span class="caption">Day {{ day.day_index }}</span> {{ day.place_names|format_route(6) }}</a></li>
      {% endfor %}
    </ol>
  </div>
</section>
