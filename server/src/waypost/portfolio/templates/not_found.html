{% extends "base.html" %}
{% from "parts/macros.html" import render_stamp %}
{% set title = "Page not found" %}
{% set description = "There is nothing at this address." %}

{% block content %}
<div class="notice">
  {{ render_stamp("?", "Return to sender", "Gone away") }}
  <h1>Nothing at this address</h1>
  <p>The link may be mistyped, or the trip may now be private. Ask the traveller for a new link.</p>
  <a class="button" href="/#recent-trips">See recent trips</a>
</div>
{% endblock %}
