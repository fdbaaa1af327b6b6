/* The route panel: its position, and the itinerary that it shows if the map cannot run. */

.route {
  position: relative;
  z-index: 2;
  background: var(--surface-variant);
}

.route-map,
.map-controls {
  display: none;
}

@media (scripting: enabled) {
  .route {
    height: var(--sticky-map-height, 260px);
  }

  .route.has-failed {
    overflow-y: auto;
  }

  .route:not(.has-failed) {
    .route-map,
    .map-controls {
      display: grid;
    }

    .itinerary {
      display: none;
    }
  }
}

@media screen and (max-width: 959px) and (min-height: 600px) and (scripting: enabled) {
  html:has(.route) {
    --sticky-map-height: max(200px, 28svh);
  }

  .route {
    position: sticky;
    top: 0;
  }
}

@media screen and (max-width: 959px) {
  html:has(.route.is-enlarged) {
    overflow: hidden;
  }

  .route.is-enlarged {
    z-index: 4;

    .route-map,
    .map-controls {
      position: fixed;
    }
  }

  .route.is-enlarged [data-action='enlarge'],
  .route:not(.is-enlarged) :is([data-action='shrink'], [data-action^='zoom']) {
    display: none;
  }
}

@media screen and (min-width: 960px) {
  .route {
    --marker-size: 58px;
    position: fixed;
    inset: 0 0 0 auto;
    width: var(--side-map-width);
    height: auto;
    overflow: hidden auto;

    .map-controls {
      inset: auto 20px 32px auto;
    }

    [data-action='enlarge'],
    [data-action='shrink'] {
      display: none;
    }
  }

  .route .itinerary {
    padding-top: 96px;
  }
}

.itinerary {
  padding: 28px var(--gutter);

  ol {
    margin-top: 16px;
    padding-left: 6px;
    list-style: none;
  }

  li {
    position: relative;
    padding-left: 24px;
    border-left: 2px solid var(--accent);
  }

  li::before {
    content: '';
    position: absolute;
    top: 15px;
    left: -8px;
    width: 10px;
    height: 10px;
    border: 2px solid var(--accent);
    border-radius: 50%;
    background: var(--surface);
  }

  a {
    display: grid;
    grid-template-columns: 4rem 1fr;
    align-items: baseline;
    padding-block: 10px;
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }

  a:hover {
    color: var(--accent);
  }
}
