html {
  font-size: calc(100% * var(--text-scale, 1));
  font-family: var(--sans);
  background: var(--paper);
}

body {
  // Unlike a media query's, a container query's rem follows the text size.
  container: screen / inline-size;
  font-size: var(--text-body);
  line-height: 1.45;
  overflow-wrap: break-word;
}

// Chromium tells a container of a new text size only once a query in rem has been put to it, so this asks from the start.
@container screen (min-width: 1rem) {
  app-root {
    --asked: 1;
  }
}

h1,
h2,
h3,
h4,
p,
dl,
dd,
figure,
fieldset {
  margin: 0;
}

h1,
h2,
h3,
.serif {
  font-family: var(--serif);
  font-weight: 600;
  line-height: 1.25;
}

h1 {
  font-size: min(var(--text-title), 9.5vw);
}
h2 {
  font-size: var(--text-large);
}
h3 {
  font-size: 1rem;
}

strong,
b {
  font-weight: 600;
}

a {
  color: var(--accent);
  text-underline-offset: 0.15em;
}

hr {
  inline-size: 100%;
  block-size: 0;
  margin: 0;
  border: 0;
  border-block-start: var(--hairline);
}

fieldset {
  min-inline-size: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

summary {
  padding-block: 12px;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

code,
.mono {
  font-family: ui-monospace, 'SF Mono', menlo, consolas, monospace;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

::selection {
  background: rgba(var(--accent-rgb), 0.25);
}

.soft {
  color: var(--ink-soft);
}
.small {
  font-size: var(--text-small);
}
.strong {
  font-weight: 600;
}
.nowrap {
  white-space: nowrap;
}

@each $tone in good, warn, bad, info {
  .#{$tone} {
    color: var(--#{$tone});
  }
}

.number {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}

.prose {
  max-inline-size: 70ch;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.eyebrow {
  color: var(--ink-soft);
  font: 600 var(--text-small) / 1.45 var(--sans);
}

.visually-hidden {
  position: absolute;
  inline-size: 1px;
  block-size: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    transition-duration: 0s !important;
    scroll-behavior: auto !important;
  }
}
