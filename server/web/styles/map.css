.route .route-map {
  position: absolute;
  z-index: 0;
  inset: 0;
  background: var(--map-water);
  font: inherit;
  outline-offset: -3px;

  /* Hides the seams between tiles at a fractional zoom, as Leaflet does for image tiles. */
  canvas.leaflet-tile {
    mix-blend-mode: plus-lighter;
  }

  .leaflet-control-attribution,
  .leaflet-control-scale-line {
    color: var(--text-primary);
    font-size: 0.6875rem;
    text-shadow: none;
  }

  .leaflet-control-attribution {
    border-top-left-radius: 6px;
    background: var(--map-land);
  }

  .leaflet-control-scale-line {
    border-width: 1.5px;
    border-color: currentColor;
    background: none;
  }
}

.map-controls {
  position: absolute;
  inset: 12px 12px auto auto;
  gap: 8px;

  button {
    border: 1px solid var(--outline);
  }
}

.route-line,
.route-dots,
.day-line {
  stroke: var(--accent);
}

.route-dots {
  stroke-width: 9;
}

.has-day-line .route-line {
  stroke-dasharray: 1 6;
  stroke-width: 2.5;
}

.marker {
  button {
    position: relative;
    display: block;
    width: 100%;
    height: 100%;
    padding: 3px;
    border-radius: var(--control-radius);
    background: var(--on-scrim);
    box-shadow: 0 3px 10px #10161d40;
  }

  &.is-current button {
    background: var(--accent);
    box-shadow:
      0 0 0 2px var(--on-scrim),
      0 4px 14px #10161d66;
  }

  img {
    /* Leaflet's stylesheet resets the width of every image in a marker. */
    min-width: 100%;
    height: 100%;
    aspect-ratio: 1;
    border-radius: 11px;
    background: var(--surface-variant);
    object-fit: cover;
  }
}

.marker-count {
  position: absolute;
  top: -8px;
  right: -8px;
  min-width: 22px;
  padding-inline: 5px;
  border-radius: 11px;
  background: var(--text-primary);
  color: var(--surface);
  font: 600 12px/22px var(--body-font);
  white-space: nowrap;
}

.marker-label {
  position: absolute;
  max-width: 150px;
  padding: 1px 6px;
  overflow: hidden;
  border-radius: 6px;
  background: var(--map-land);
  font: 600 13px/18px var(--body-font);
  text-overflow: ellipsis;
  white-space: nowrap;

  &[data-side='right'] {
    inset: calc(50% - 8px) auto auto calc(100% + 4px);
  }

  &[data-side='left'] {
    inset: calc(50% - 8px) calc(100% + 4px) auto auto;
  }

  &[data-side='below'] {
    inset: calc(100% + 4px) auto auto 50%;
    translate: -50%;
  }

  &[data-side='above'] {
    inset: auto auto calc(100% + 10px) 50%;
    translate: -50%;
  }
}
