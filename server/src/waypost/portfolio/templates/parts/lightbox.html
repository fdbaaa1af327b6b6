{% from "parts/macros.html" import render_icon_button %}
<dialog class="lightbox" aria-label="Photo viewer">
  <p class="lightbox-counter" aria-live="polite"></p>
  {{ render_icon_button("close", "close", "Close") }}
  <div class="lightbox-photo"></div>
  {{ render_icon_button("previous", "previous", "Previous photo") }}
  <div class="lightbox-caption" tabindex="0" aria-live="polite"></div>
  {{ render_icon_button("next", "next", "Next photo") }}
</dialog>
