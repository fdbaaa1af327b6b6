/* The landing, traveller, text and 404 pages. */

.standard-page {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  width: min(1160px, 100% - 2 * var(--gutter));
  min-height: 100svh;
  margin-inline: auto;
}

.page-section {
  padding-block: 36px 56px;
  border-top: 1px solid var(--outline);

  &:not(.notice) > h2 {
    margin-bottom: 24px;
  }
}

.hero,
.author-header {
  display: grid;
  align-items: center;
  gap: 36px 64px;
  padding-block: clamp(16px, 3vw, 40px) clamp(36px, 5vw, 64px);

  @media (min-width: 800px) {
    grid-template-columns: 5fr 6fr;
  }

  h1 {
    margin-top: 8px;
  }
}

.hero .lead {
  margin-block: 20px 28px;
}

.hero-collage {
  position: relative;
  aspect-ratio: 4 / 3;

  > * {
    position: absolute;
  }

  img {
    height: auto;
    aspect-ratio: 3 / 2;
    border: clamp(6px, 0.8vw, 11px) solid var(--on-scrim);
    border-radius: 3px;
    background: var(--surface-variant);
    box-shadow: var(--shadow), var(--shadow);
    object-fit: cover;
  }

  img:nth-of-type(1) {
    top: 6%;
    left: 3%;
    width: 68%;
    rotate: -4deg;
  }

  img:only-of-type {
    top: 18%;
    width: 84%;
  }

  img:nth-of-type(2) {
    right: 2%;
    bottom: 10%;
    width: 54%;
    rotate: 5deg;
  }

  img:nth-of-type(3) {
    bottom: 0;
    left: 12%;
    width: 38%;
    rotate: -2deg;
  }

  .stamp {
    --stamp-angle: 12deg;
    top: 0;
    right: 2%;
    width: 25%;
  }
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr));
  gap: 32px 48px;
  padding: 0;
  counter-reset: step;
  list-style: none;

  li::before {
    content: counter(step);
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    margin-bottom: 12px;
    border: 1.5px dashed;
    border-radius: 50%;
    color: var(--accent);
    counter-increment: step;
    font: 600 1.25rem var(--title-font);
  }

  p {
    margin-top: 8px;
    color: var(--text-secondary);
  }
}

.avatar {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-bottom: 24px;
  border-radius: 50%;
  background: var(--surface-variant);
  font: 600 2rem var(--title-font);
  object-fit: cover;
}

.author-header .figures {
  margin-top: 28px;
  text-align: left;

  li {
    flex: auto;
    padding-inline: 16px 8px;
  }

  li:first-child {
    padding-left: 0;
  }
}

.world-map {
  width: 100%;
  fill: var(--accent);
  stroke: var(--accent);
  stroke-linejoin: round;
}

.stamps {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(96px, 10vw, 140px), 1fr));
  gap: clamp(12px, 2vw, 28px);
  padding: 0;
  list-style: none;

  .stamp {
    width: 100%;
  }

  li:nth-child(even) {
    --stamp-angle: 7deg;
  }

  li:nth-child(6n + 2) {
    --stamp-color: var(--stamp-pink);
  }

  li:nth-child(6n + 3) {
    --stamp-color: var(--stamp-green);
  }

  li:nth-child(6n + 4) {
    --stamp-color: var(--stamp-blue);
  }

  li:nth-child(6n + 5) {
    --stamp-color: var(--stamp-ochre);
  }

  li:nth-child(6n) {
    --stamp-color: var(--stamp-teal);
  }
}

.prose {
  max-width: 40rem;
  margin-inline: auto;
  padding-block: clamp(16px, 4vw, 56px) 72px;
  line-height: 1.65;

  > * + * {
    margin-top: 16px;
  }

  h2 {
    margin-top: 36px;
    padding-top: 32px;
    border-top: 1px solid var(--outline);
  }

  :is(ul, ol) {
    padding-left: 22px;
  }

  li + li {
    margin-top: 8px;
  }

  ::marker {
    color: var(--accent);
    font-weight: 600;
  }
}
