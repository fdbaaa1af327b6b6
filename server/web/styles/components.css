.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.eyebrow {
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.lead {
  color: var(--text-secondary);
  font-size: clamp(1.0625rem, 1.5vw, 1.25rem);
}

.button {
  display: inline-flex;
  align-items: center;
  min-height: 52px;
  padding: 0 22px;
  border-radius: var(--control-radius);
  background: var(--text-primary);
  color: var(--surface);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.icon-button {
  display: grid;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  border-radius: 50%;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.button,
.icon-button {
  &:hover {
    opacity: 0.9;
  }

  &:active {
    scale: 0.97;
  }
}

.icon {
  width: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.figures {
  display: flex;
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  list-style: none;
  text-align: center;
  white-space: nowrap;

  li {
    flex: 1;
    padding-inline: clamp(8px, 1.8vw, 28px);
  }

  li + li {
    border-left: 1px solid var(--outline);
  }

  strong {
    display: block;
    color: var(--text-primary);
    font: 600 1.5rem/1.2 var(--title-font);
  }
}

.stamp {
  flex: none;
  width: 104px;
  color: var(--stamp-color, var(--accent));
  fill: none;
  rotate: var(--stamp-angle, -9deg);

  circle {
    stroke: currentColor;
  }

  text {
    fill: currentColor;
    font: 600 9px var(--body-font);
    letter-spacing: 1.5px;
    text-anchor: middle;
  }

  .stamp-code {
    font: 600 24px var(--title-font);
    letter-spacing: 0;
  }
}

.notice {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: clamp(48px, 11vh, 120px) var(--gutter);
  text-align: center;

  .stamp {
    width: 160px;
    margin-bottom: 12px;
  }

  p {
    max-width: 28rem;
    text-wrap: balance;
    margin-bottom: 8px;
    color: var(--text-secondary);
  }
}

.trip-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 310px), 1fr));
  gap: 24px;
  padding: 0;
  list-style: none;
}

.trip-card {
  position: relative;
  overflow: hidden;
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: var(--shadow);

  a {
    color: inherit;
    text-decoration: none;
  }

  /* Extends the title's link over the whole card. */
  a::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  a:is(:hover, :active) {
    color: var(--accent);
  }
}

.trip-card-photos {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  grid-template: repeat(2, 104px) / minmax(0, 2fr);
  gap: 2px;

  img {
    width: 100%;
    height: 100%;
    background: var(--surface-variant);
    object-fit: cover;
  }

  img:first-child,
  img:nth-child(2):last-child {
    grid-row: span 2;
  }
}

.trip-card-text {
  display: grid;
  gap: 4px;
  padding: 16px 20px 20px;
  font-size: 0.9375rem;
}
