<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><title>{{ trip.title }} · Waypost</title></head>
<body>
<h1>{{ trip.title }}</h1>
<p>by {{ trip.author.display_name }}</p>
{% for day in trip.days %}
<h2>Day {{ day.day_index }} – {{ day.date|format_day }}</h2>
{% for spot in day.spots %}
<figure class="spot" id="spot-{{ spot.id }}">
<img src="{{ spot.photo_url }}?maxEdgePx=1024" alt="" loading="lazy">
<figcaption><p>{{ spot.description }}</p><p>{{ spot|format_local_time(trip.time_zone) }} · {{ spot|format_place }}</p></figcaption>
</figure>
{% endfor %}
{% endfor %}
</body>
</html>
