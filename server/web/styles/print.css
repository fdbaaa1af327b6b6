@page {
  margin: 15mm;
}

.route {
  --printed-map-height: 115mm;
}

/* Set by routeMap.ts. The width is that of A4 between the margins. */
.is-printing .route .route-map {
  --marker-size: 44px;
  width: 180mm;
  height: var(--printed-map-height);
  margin-inline: auto;
}

@media print {
  :root {
    --background: white;
    --gutter: 0px;
    --shadow: none;
    color-scheme: light;
    font-size: 14px;
  }

  .button,
  .masthead-link,
  .day-navigation,
  .route:not(.has-failed) .map-controls,
  .lightbox[open],
  .trip-end a,
  .site-footer nav,
  .cover::after {
    display: none;
  }

  .standard-page {
    display: block;
  }

  .trip-page .masthead {
    position: static;
    padding: 0;
    color: var(--accent);
  }

  .cover {
    min-height: 0;
    padding: 0;
    background: none;
    color: inherit;

    img {
      position: static;
      height: 70mm;
    }
  }

  .cover-text {
    padding: 20px 0 0;
    background: none;
  }

  .trip-intro {
    padding-block: 16px;
  }

  .route {
    height: auto;
    background: none;
    print-color-adjust: exact;

    .route-map {
      position: relative;
      height: var(--printed-map-height);
    }

    .route-line {
      stroke-dasharray: none;
    }

    .marker button {
      box-shadow: none;
    }
  }

  .day {
    padding-block: 14px 4px;
  }

  .photo-row {
    margin-bottom: 12px;
  }

  .spot a {
    border-radius: 0;
  }

  .photo-row-1 .landscape {
    --aspect-ratio: 2.4;
  }

  .route,
  .photo-row,
  .trip-card,
  .trip-end {
    break-inside: avoid;
  }

  .day-header,
  h2 {
    break-after: avoid;
  }
}
