:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.body {
  padding: 0 16px 16px;
}

.counted {
  display: flex;
  align-items: baseline;
  gap: 12px;

  .figure {
    flex: none;
  }
  .soft {
    min-inline-size: 0;
  }
}

// Above the tile's own link, which covers the rest of it.
.lines:has(*) {
  position: relative;
  border-block-start: 1px solid var(--rule);
  background: var(--sheet);
}

.figure {
  font-family: var(--serif);
  font-size: 2rem;
  font-weight: 600;
  font-variant-numeric: lining-nums tabular-nums;
  line-height: 1.15;
  overflow-wrap: anywhere;
}
