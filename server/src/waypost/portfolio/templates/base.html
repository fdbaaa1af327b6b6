{# A page sets `title` and `description`, and may set `page_path`, `preview_path` and `is_unlisted`. #}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }} · Waypost</title>
  <meta name="description" content="{{ description }}">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#F8F3EA" media="(prefers-color-scheme: light)">
  <meta name="theme-color" content="#151B22" media="(prefers-color-scheme: dark)">
  {% if is_unlisted|default(false) %}
  <meta name="robots" content="noindex">
  {% endif %}
  {% if page_path is defined %}
  {% set preview_url = build_public_url(preview_path|default("/preview.jpg")) %}
  <link rel="canonical" href="{{ build_public_url(page_path) }}">
  <meta property="og:site_name" content="Waypost">
  <meta property="og:type" content="website">
  <meta property="og:url" content="{{ build_public_url(page_path) }}">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ description }}">
  <meta property="og:image" content="{{ preview_url }}">
  <meta property="og:image:width" content="1200">
  <meta property="og:image:height" content="630">
  <meta name="twitter:card" content="summary_large_image">
  <meta name="twitter:title" content="{{ title }}">
  <meta name="twitter:description" content="{{ description }}">
  <meta name="twitter:image" content="{{ preview_url }}">
  {% endif %}
  <link rel="icon" href="{{ get_asset_url('favicon.svg') }}" type="image/svg+xml">
  {% for font in ["fraunces-latin-600", "inter-latin-400", "inter-latin-600"] %}
  <link rel="preload" href="{{ get_asset_url(font ~ '-normal.woff2') }}" as="font" type="font/woff2" crossorigin>
  {% endfor %}
  <link rel="stylesheet" href="{{ get_asset_url('site.css') }}">
  {% block scripts %}{% endblock %}
</head>
<body class="{% block body_class %}standard-page{% endblock %}">
  <header class="masthead">
    <a class="wordmark" href="/">Waypost</a>
    {% block masthead_action %}<a class="masthead-link" href="/#recent-trips">Recent trips</a>{% endblock %}
  </header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer class="site-footer">
    <nav aria-label="About Waypost">
      <a class="wordmark" href="/">Waypost</a>
      <a href="/privacy">Privacy</a>
      <a href="/support">Support</a>
    </nav>
    <p>
      Place names from <a href="https://www.geonames.org/">GeoNames</a>
      (<a href="https://creativecommons.org/licenses/by/4.0/">CC BY</a>).
      Time zone boundaries © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> contributors (ODbL).
      Coastlines and borders from <a href="https://www.naturalearthdata.com/">Natural Earth</a>.
    </p>
  </footer>
</body>
</html>
