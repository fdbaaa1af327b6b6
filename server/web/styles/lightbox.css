html:has(.lightbox[open]) {
  overflow: hidden;
}

.lightbox[open] {
  --surface: #ffffff1f;
  --text-secondary: var(--on-scrim-secondary);
  --accent: var(--on-scrim-secondary);
  display: grid;
  grid-template:
    '. counter close' 68px
    'photo photo photo' minmax(0, 1fr)
    'previous caption next' minmax(104px, auto) / 68px minmax(0, 1fr) 68px;
  place-items: center;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--scrim);
  color: var(--on-scrim);

  @media (min-width: 600px) {
    grid-template:
      '. counter close' 68px
      'previous photo next' minmax(0, 1fr)
      '. caption .' minmax(84px, auto) / 84px minmax(0, 1fr) 84px;
  }

  [data-action='close'] {
    grid-area: close;
  }

  [data-action='previous'] {
    grid-area: previous;
  }

  [data-action='next'] {
    grid-area: next;
  }
}

.lightbox-counter {
  grid-area: counter;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.lightbox-photo {
  position: relative;
  grid-area: photo;
  place-self: stretch;
  touch-action: pinch-zoom;
  user-select: none;

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
    pointer-events: none;
  }
}

.lightbox-caption {
  grid-area: caption;
  max-width: 44rem;
  max-height: 28svh;
  margin-block: 16px;
  overflow-y: auto;
  text-align: center;
}
