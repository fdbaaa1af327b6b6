{% extends "base.html" %}
{% set title = "Support" %}
{% set description = "Stuck, or found something wrong? Tell us what happened and which phone you use." %}
{% set page_path = "/support" %}

{% block content %}
<article class="prose">
  <h1>{{ title }}</h1>
  <p class="lead">{{ description }}</p>
  <p><a class="button" href="mailto:{{ support_email }}">Write to {{ support_email }}</a></p>

  <h2 id="delete-account">Delete your account</h2>
  <ol>
    <li>Open Waypost and go to <strong>Profile</strong>.</li>
    <li>Open <strong>Settings</strong>. If you want a copy of your trips and photos, choose <strong>Export my trips</strong> first.</li>
    <li>Choose <strong>Delete account</strong> and confirm.</li>
  </ol>
  <p>This removes your profile, trips, spots, photos and postcards, and closes every link you have shared. It can’t be undone. A postcard you have already ordered may still be posted. If you no longer have the app, write to us from the address you sign in with.</p>

  <h2>A photo is missing from my trip’s page</h2>
  <p>It is probably still on your phone. Connect to the internet, open <strong>Settings</strong> and choose <strong>Retry now</strong>.</p>

  <h2>I sent a link to the wrong person</h2>
  <p>Open the trip, choose <strong>Share</strong> and then <strong>Replace link</strong>. The old link stops working straight away.</p>

  <h2>Report a trip</h2>
  <p>Open the trip in the app and choose <strong>Report this trip</strong>, or e-mail us its link.</p>
</article>
{% endblock %}
