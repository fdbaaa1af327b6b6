<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fake print partner</title>
    <style>
      body { max-width: 880px; margin: 40px auto; padding: 0 20px; background: #f8f3ea; color: #263a4e; font: 15px/22px system-ui, sans-serif; }
      h1 { margin-bottom: 8px; font: 600 32px/38px Georgia, serif; }
      h2 { margin: 0; font-size: 16px; }
      p { margin: 0; color: #53667a; }
      a { color: #ae4624; }
      article { display: flex; flex-wrap: wrap; gap: 12px 20px; align-items: center; margin-top: 16px; padding: 20px; border-radius: 20px; background: #fffcf7; }
      article div { flex: 1 1 240px; overflow-wrap: anywhere; }
      button { min-height: 44px; padding: 0 14px; border: 1px solid #e4dccd; border-radius: 14px; background: none; color: inherit; font: inherit; cursor: pointer; }
      button:disabled { opacity: 0.4; cursor: default; }
      .mailed { color: #2c6a50; }
      .failed { color: #b3261e; }
    </style>
  </head>
  <body>
    <h1>Fake print partner</h1>
    <p>Nothing here is printed or posted. An address with “Nowhere” in its first line is refused.</p>
    {% for order in orders %}
    <article>
      <div>
        <h2>{{ order.recipient.recipientName }}</h2>
        <p>{{ order.recipient.line1 }}, {{ order.recipient.city }}, {{ order.recipient.countryCode }}</p>
        <strong class="{{ order.status }}">{{ order.status | capitalize }}</strong>
        {{ order.failure_reason or "" }}
      </div>
      <a href="console/orders/{{ order.reference }}/pdf">View PDF</a>
      <form method="post">
        {% for status in ["printing", "mailed", "failed"] %}
        <button formaction="console/orders/{{ order.reference }}/status/{{ status }}"
          {% if status not in next_statuses.get(order.status, []) %}disabled{% endif %}>Mark {{ status }}</button>
        {% endfor %}
      </form>
    </article>
    {% else %}
    <article>No orders yet. Send a postcard from the app, then reload this page.</article>
    {% endfor %}
  </body>
</html>
