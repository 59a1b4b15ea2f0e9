:host {
  scroll-margin-block-start: 8px;
}

.tools {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 8px;
  margin-block-end: 4px;

  &:empty {
    display: none;
  }
}

app-search-box {
  flex: 100 1 9.5rem;

  @media (min-width: 768px) {
    flex-basis: 12rem;
  }
}

.tools ::ng-deep > app-picker {
  flex: 1 1 12rem;
}

// On a phone a button that wraps fills its line.
@media (max-width: 575px) {
  .tools ::ng-deep > .button {
    flex: 1 1 auto;
  }
}

select {
  flex: 100 1 8.5rem;
  inline-size: 8.5rem;

  &.active {
    border-color: var(--accent);
    background-color: var(--accent-tint);
  }

  @media (min-width: 768px) {
    flex: 0 1 auto;
    inline-size: auto;
    max-inline-size: 14rem;
  }
}

[aria-busy='true'] app-list-rows {
  opacity: 0.6;
  transition: opacity 0s 0.2s;
}

.bulk {
  position: sticky;
  z-index: 2;
  inset-block-end: 8px;
  gap: 4px;
  padding: 8px 12px;
}

.quiet {
  --edge: transparent;
}
.clear {
  margin-inline-end: auto;
}

app-action-menu {
  margin-inline-start: auto;
}

// The search box gives way, so that the menu does not take a line of its own.
@media (min-width: 768px) {
  .tools:has(> app-action-menu) app-search-box {
    flex-basis: 8rem;
  }
}
