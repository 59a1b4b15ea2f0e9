.scroller {
  min-block-size: 0;
  margin: -8px -4px -12px;
  padding: 8px 4px 12px;
  border-block-start: var(--hairline);
  contain: strict;
  overflow: hidden auto;
}

.tools {
  margin-block-end: 8px;
}

.find {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;

  > * {
    flex: 1 1 18rem;
    min-inline-size: 0;
  }
  > .numbers {
    flex: 1 1 auto;
    margin-block: -6px;
  }
}

.kinds {
  display: flex;
  flex-wrap: wrap;
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--sheet);
  overflow: clip;

  button {
    display: grid;
    flex: 1 1 4rem;
    min-block-size: var(--target);
    padding: 2px 4px;
    border: 0;
    background: none;
    box-shadow: -1px 0 var(--rule);
    color: var(--ink-soft);
    line-height: 1.2;
    outline-offset: -2px;
    cursor: pointer;
  }
  button:active {
    background: var(--wash);
  }
  [aria-pressed='true'] {
    background: var(--accent-tint);
    box-shadow: inset 0 -2px var(--accent);
    color: var(--accent);
  }
}

.count {
  color: var(--ink);
  font-size: var(--text-large);
  font-variant-numeric: lining-nums tabular-nums;
}

// The sheet's own border is the first row's rule.
cdk-virtual-scroll-viewport {
  margin-block-start: -1px;

  ::ng-deep .cdk-virtual-scroll-content-wrapper {
    inline-size: 100%;
  }
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;

  .button {
    flex: 1 0 auto;
    padding-inline: 10px;
  }
  .primary {
    min-inline-size: 5rem;
  }
}

.state {
  flex: 99 1 18rem;
}

.state.beside {
  flex-basis: 8rem;
}
