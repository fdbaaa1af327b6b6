{% extends "base.html" %}
{% set title = "Privacy" %}
{% set description = "A journal shows where you have been. Here is what Waypost keeps, who can see it and how to take it back." %}
{% set page_path = "/privacy" %}

{% block content %}
<article class="prose">
  <h1>{{ title }}</h1>
  <p class="lead">{{ description }}</p>

  <h2>What we keep</h2>
  <ul>
    <li>Your name, your profile photo, and the e-mail address, passkey or Facebook account you sign in with.</li>
    <li>Your trips, with each spot’s photo, description, time and position. Hidden camera data is removed from a photo before we store it.</li>
    <li>The rough position of your home area, if you choose to hide it.</li>
    <li>The trips you save or report, and the travellers you block.</li>
    <li>The picture, message and address of each postcard you send.</li>
  </ul>

  <h2>Find my trips</h2>
  <p>Find my trips looks through your photos on your phone. To name a trip it suggests, it sends us a few positions, rounded to about 1 km, which we don’t keep. No photo leaves your phone until you create the trip.</p>

  <h2>Who can see a trip</h2>
  <ul>
    <li><strong>Private:</strong> only you. Every trip starts this way.</li>
    <li><strong>Unlisted:</strong> anyone with the link. We ask search engines not to list it.</li>
    <li><strong>Public:</strong> anyone. It appears in Explore, on our home page and in your web portfolio.</li>
  </ul>
  <p>Making a trip private, deleting it or replacing its link closes the old page and its photos as soon as the change reaches us. Anyone can see your name and profile photo on your web portfolio.</p>

  <h2>What readers never get</h2>
  <ul>
    <li>Exact positions. Theirs are rounded to about 100 metres.</li>
    <li>Any position inside your hidden home area. They still see the name of the town.</li>
    <li>The original of a photo you have cropped or edited.</li>
    <li>Your e-mail address, or anyone’s postal address.</li>
  </ul>

  <h2>Who else is involved</h2>
  <p>Our print partner receives the picture, message and address of a postcard in order to post it. In the app, Google Maps draws the map, Firebase Crashlytics receives crash reports, and Facebook handles Facebook sign-in. These web pages set no cookies and carry no adverts or trackers.</p>

  <h2>Taking it back</h2>
  <p>You can export your data or <a href="/support#delete-account">delete your account</a> in the app’s Settings. Deleted photos leave our storage within 30 days, but the copy on a postcard stays until you delete your account. For anything else, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</article>
{% endblock %}
