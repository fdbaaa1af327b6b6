* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding-top: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font: 1rem/1.5 var(--body-font);
  overflow-wrap: anywhere;
}

h1,
h2,
h3 {
  font-family: var(--title-font);
  font-weight: 600;
  line-height: 1.2;
  text-wrap: balance;
}

h1 {
  font-size: clamp(2.5rem, 4.4vw, 4.25rem);
  letter-spacing: -0.02em;
  line-height: 1.06;
}

h2 {
  font-size: clamp(1.375rem, 2vw, 1.75rem);
  letter-spacing: -0.01em;
}

h3 {
  font-size: 1.375rem;
}

strong {
  font-weight: 600;
}

a {
  color: var(--accent);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.18em;
}

img,
svg {
  display: block;
}

button {
  padding: 0;
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-block: 16px;
}

.wordmark,
.masthead-link,
.site-footer nav a {
  display: inline-flex;
  align-items: center;
  min-height: var(--touch-target);
  color: inherit;
  text-decoration: none;

  &:hover {
    text-decoration: underline;
  }
}

.wordmark {
  font: 600 1.375rem var(--title-font);
}

.site-footer {
  padding-block: 20px 40px;
  border-top: 1px solid var(--outline);

  nav {
    display: flex;
    gap: 24px;
    font-size: 0.9375rem;
  }

  .wordmark {
    margin-right: auto;
  }

  p,
  p a {
    color: var(--text-secondary);
    font-size: 0.8125rem;
  }
}
