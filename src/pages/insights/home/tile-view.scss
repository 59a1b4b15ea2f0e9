:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.body {
  container-type: inline-size;
  padding: 0 16px 16px;
  // Some browsers draw a container above the tile's link.
  pointer-events: none;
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
  // A long amount shrinks to fit, rather than break between its digits.
  font-size: min(2rem, 160cqi / var(--characters, 1));
  font-weight: 600;
  font-variant-numeric: lining-nums tabular-nums;
  line-height: 1.15;
  overflow-wrap: anywhere;
}
