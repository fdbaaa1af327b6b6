/* The frame of the trip page. The route is above the days, or beside them on a wide screen. */

html:has(.trip-page) {
  --day-navigation-height: 60px;
  scroll-padding-top: calc(var(--sticky-map-height, 0px) + var(--day-navigation-height));
}

.trip-page {
  --column-margin: max(var(--gutter), (100vw - var(--side-map-width, 0px) - 1040px) / 2);
  padding-right: var(--side-map-width, 0);

  .masthead {
    position: absolute;
    z-index: 3;
    inset: 0 0 auto;
    padding-inline: var(--column-margin) 20px;
    color: var(--on-scrim);
    pointer-events: none;
  }

  .masthead a {
    min-height: var(--touch-target);
    pointer-events: auto;
  }

  .site-footer {
    margin-inline: var(--column-margin);
  }
}

@media screen and (min-width: 960px) {
  .has-route {
    --side-map-width: 39vw;

    .masthead .button {
      position: fixed;
      top: 16px;
      right: 20px;
    }
  }
}

.cover {
  position: relative;
  display: grid;
  align-items: end;
  min-height: clamp(320px, 50svh, 620px);
  padding-top: 80px;
  background: var(--scrim);
  color: var(--on-scrim);

  img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  /* Darkens the photo behind the masthead. */
  &::after {
    content: '';
    position: absolute;
    inset: 0 0 auto;
    height: 130px;
    background: linear-gradient(#10161d99, #10161d40 55%, transparent);
  }

  :is(a, .eyebrow) {
    color: inherit;
  }

  h1 {
    margin-block: 6px 8px;
  }

  h1.is-long {
    font-size: clamp(1.75rem, 3vw, 2.75rem);
    line-height: 1.15;
  }
}

.cover-text {
  position: relative;
  padding: 104px var(--column-margin) clamp(24px, 2.4vw, 40px);
  background: linear-gradient(transparent, #10161d26 40px, #10161d8c 110px, #10161dd9);
}

.byline {
  font-size: clamp(0.9375rem, 1.2vw, 1.125rem);
}

.trip-intro {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 20px 24px;
  padding: 24px var(--column-margin);

  .figures {
    flex: 1 1 auto;
  }
}

.trip-summary {
  flex: 100 1 18rem;
  font-size: 1.125rem;
  white-space: pre-line;
}

.trip-end {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;
  padding: 32px var(--column-margin) 64px;

  a {
    display: inline-block;
    padding-block: 10px;
  }
}

.trip-end-author {
  margin-top: 4px;
  font: 600 1.5rem/1.2 var(--title-font);
}
