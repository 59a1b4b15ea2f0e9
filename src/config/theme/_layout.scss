@use 'breakpoints';

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-inline-size: 0;

  &.tight {
    gap: 4px;
  }
  &.snug {
    gap: 8px;
  }
  &.loose {
    gap: 24px;
  }
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;

  > * {
    min-inline-size: 0;
  }
  &.between {
    justify-content: space-between;
  }
  &.end {
    justify-content: flex-end;
  }
}

.grow {
  flex: 1 1 0;
  min-inline-size: 0;
}

.narrow {
  inline-size: 100%;
  max-inline-size: 40rem;
}

// As many equal columns as fit.
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--least, 20rem), 100%), 1fr));
  align-items: start;
  gap: 16px;

  > * {
    min-inline-size: 0;
  }
  &.fields {
    --least: 11rem;
  }
}

// A list beside its detail, or with `aside` a main part beside a narrow one.
.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;

  @include breakpoints.desk {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
    gap: 24px;

    &.aside {
      grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
    }
  }
}

.sheet {
  min-inline-size: 0;
  padding: 16px;
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--sheet);

  &.facts {
    padding-block: 8px;
  }

  &.flush,
  &.rows,
  &.figures {
    padding: 0;
    overflow: clip;
  }
}

.sheet-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  min-block-size: 52px;
  padding: 10px 16px;
  border-block-end: var(--hairline);

  .button {
    margin-block: -6px;
  }
}

.rows {
  margin: 0;
  padding: 0;
  list-style: none;

  > * + * {
    border-block-start: var(--hairline);
  }
  > .sheet-head + * {
    border-block-start: 0;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  inline-size: 100%;
  min-block-size: 52px;
  padding: 10px 16px;
  color: inherit;
  text-align: start;
  text-decoration: none;

  > .grow {
    flex-basis: 8rem;
  }
  &:where(:has(> .button, > .segments)) {
    row-gap: 8px;
  }
}

// A checkbox stays beside its words.
label.row:has(> input + :last-child) {
  flex-wrap: nowrap;
}

// A row that can be pressed, with buttons of its own beside it.
.row-with-tools {
  display: flex;
  align-items: center;
  padding-inline-end: 4px;

  > .row {
    flex: 1 1 0;
    flex-wrap: nowrap;
    min-inline-size: 0;
    padding-inline-end: 4px;
  }
}

:where(button.row) {
  border-width: 0;
  background: none;
}

a.row,
button.row,
label.row {
  outline-offset: -2px;
  cursor: pointer;

  &:active {
    background: var(--wash);
  }

  @media (hover: hover) {
    &:hover {
      background: var(--wash);
    }
  }

  &[aria-current]:not([aria-current='false']),
  &[aria-selected='true'] {
    background: var(--accent-tint);
    box-shadow: inset 3px 0 var(--accent);
  }
}

.row[role='option'] {
  gap: 0 12px;
  min-block-size: var(--target);
  padding-block: 6px;
  overflow-wrap: anywhere;
}

// Each figure draws the rules on its own two sides, and the sheet clips the outermost.
.figures {
  display: flex;
  flex-wrap: wrap;

  @include breakpoints.phone {
    --text-figure: min(1.625rem, 10vw);
  }

  // For sums of money: one size however long they are, and two to a row on a phone.
  &.compact {
    --text-figure: var(--text-title);

    @media (max-width: 575px) {
      --text-figure: var(--text-large);
    }
  }

  > * {
    flex: 1 1 8.5rem;
    padding: 12px 16px;
    box-shadow:
      -1px 0 var(--rule),
      0 -1px var(--rule);
  }
}

.facts {
  display: grid;
  grid-template-columns: fit-content(45%) minmax(0, 1fr);

  dt,
  dd {
    padding-block: 8px;
    overflow-wrap: anywhere;
  }
  dt {
    padding-inline-end: 24px;
    color: var(--ink-soft);
    overflow-wrap: break-word;
  }
  dt:not(:first-of-type),
  dd:not(:first-of-type) {
    border-block-start: var(--hairline);
  }

  @container screen (max-width: 19rem) {
    grid-template-columns: minmax(0, 1fr);

    dt {
      padding-block-end: 0;
    }
    dt + dd:not(:only-child) {
      padding-block-start: 0;
      border-block-start: 0;
    }
  }
}

.phone-only {
  @include breakpoints.desk {
    display: none !important;
  }
}

.desk-only {
  @include breakpoints.phone {
    display: none !important;
  }
}

.floating {
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--sheet);
  box-shadow: var(--float);
  overflow: clip;
}

// Above Ionic's dialogs, in browsers that have no top layer for menus.
html .cdk-overlay-container {
  z-index: 50000;
}
