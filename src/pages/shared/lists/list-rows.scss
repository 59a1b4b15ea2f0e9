:host {
  display: block;
}

.item {
  position: relative;

  &.chosen {
    background: var(--accent-tint);
  }
  &:has(.opener:active) {
    background: var(--wash);
  }

  @media (hover: hover) {
    &:has(.opener):not(.chosen):hover {
      background: var(--wash);
    }
  }

  // Above the title's link, which covers the whole row.
  ::ng-deep :is(a, button, input, select, label):not(.opener) {
    position: relative;
    z-index: 1;
  }
}

.title {
  font-weight: 600;
  overflow-wrap: anywhere;
}

.opener {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  text-align: start;
  text-decoration: none;
  cursor: pointer;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &:focus-visible {
    outline: none;

    &::after {
      outline: 2px solid var(--accent);
      outline-offset: -2px;
    }
  }
}

.check {
  flex: none;
  justify-content: center;
}

.table {
  td {
    block-size: 48px;
    padding-block: 6px;
  }
  .title {
    min-inline-size: 10rem;
  }
  tr > .slim {
    inline-size: 52px;
    padding: 0 4px;
  }
  .slim:first-child + * {
    padding-inline-start: 0;
  }
}

li {
  display: flex;
  align-items: center;

  > .row {
    flex: 1;
    min-inline-size: 0;
  }
  > .check {
    align-self: stretch;
    margin-inline: 4px -12px;
  }
  > app-action-menu {
    margin-inline: -12px 4px;
  }
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 14px;
  overflow-x: clip;
  overflow-wrap: anywhere;

  // A detail moves to the next line whole, so it need break only if it is wider than the row.
  ::ng-deep .nowrap {
    white-space: normal;
  }

  // A dot stands in the gap before each detail. Before the first of a line, it is clipped away.
  > span {
    margin-inline-start: -14px;
    padding-inline-start: 14px;
    background: radial-gradient(circle at 7px 50%, currentcolor 1px, transparent 1.5px) 0 0 / 14px 100% no-repeat;
  }
}

.ends {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: 2px;
  max-inline-size: 100%;
}

span:empty,
.ends:not(:has(span:not(:empty))) {
  display: none;
}

[data-label]::before {
  content: attr(data-label) ' ';
  color: var(--ink-soft);
  font-size: var(--text-small);
}
