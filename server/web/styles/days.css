.day-navigation {
  position: sticky;
  z-index: 1;
  top: var(--sticky-map-height, 0);
  display: flex;
  align-items: center;
  height: var(--day-navigation-height);
  padding-inline: calc(var(--column-margin) - 4px);
  overflow-x: auto;
  border-block: 1px solid var(--outline);
  background: var(--background);
  scrollbar-color: var(--outline) transparent;
  scrollbar-width: thin;

  @media (prefers-reduced-motion: no-preference) {
    scroll-behavior: smooth;
  }

  a {
    display: grid;
    flex: none;
    place-items: center;
    height: var(--touch-target);
    padding-inline: 14px;
    /* The transparent border is part of the touch target. */
    border: 4px solid transparent;
    border-radius: 22px;
    background: var(--surface-variant) padding-box;
    color: inherit;
    font-size: 0.8125rem;
    font-weight: 600;
    outline-offset: -2px;
    text-decoration: none;
  }

  a:hover {
    color: var(--accent);
  }

  a[aria-current] {
    background-color: var(--text-primary);
    color: var(--surface);
  }
}

.day {
  margin-inline: var(--column-margin);
  padding-block: 28px 16px;

  & + &,
  .trip-intro + & {
    border-top: 1px solid var(--outline);
    scroll-margin-top: -1px;
  }
}

.day-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 24px;
  margin-bottom: 16px;
}

.photo-row {
  display: flex;
  gap: 24px 16px;
  margin-bottom: 24px;
}

/* Widths in proportion to the aspect ratios give the photos of a row one height. */
.spot {
  flex: calc(var(--aspect-ratio) * 100) 1 0;
  min-width: 0;

  &.portrait {
    --aspect-ratio: 0.75;
  }

  &.square {
    --aspect-ratio: 1;
  }

  &.landscape {
    --aspect-ratio: 1.5;
  }

  &.panorama {
    --aspect-ratio: 2.4;
  }

  a {
    display: block;
    border-radius: var(--control-radius);
    cursor: zoom-in;
  }

  a:is(:hover, :active) {
    filter: brightness(1.05);
  }

  img {
    width: 100%;
    height: auto;
    aspect-ratio: var(--aspect-ratio);
    border-radius: inherit;
    background: var(--surface-variant);
    object-fit: cover;
  }

  figcaption {
    max-width: 42rem;
    padding-top: 8px;
  }
}

.spot-description {
  margin-bottom: 2px;
  font-size: 0.9375rem;
  white-space: pre-line;
}

@media (max-width: 599px) {
  .photo-row {
    flex-wrap: wrap;
    column-gap: 12px;
  }

  .photo-row-2 .spot,
  .photo-row-3 .spot:first-child {
    flex-basis: 100%;
  }

  .photo-row-3 .spot:not(:first-child) {
    --aspect-ratio: 1;
  }
}

/* At full width a tall photo would exceed the screen, so its caption is set beside it. */
@media (min-width: 600px) {
  .photo-row-1 :is(.portrait, .square) {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: center;
    gap: 36px;

    figcaption::before {
      content: '';
      display: block;
      width: 40px;
      margin-bottom: 16px;
      border-top: 2px solid var(--accent);
    }

    .spot-description {
      margin-bottom: 8px;
      font-size: 1.125rem;
    }
  }
}
