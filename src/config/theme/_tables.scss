.scroll-x,
.sheet.flush.scroll-x {
  position: relative;
  max-inline-size: 100%;
  overflow-x: auto;
  outline-offset: -2px;
}

.table {
  inline-size: 100%;
  border-collapse: collapse;

  caption {
    padding: 12px 16px;
    font: 600 var(--text-large) / 1.25 var(--serif);
    text-align: start;
  }

  th,
  td {
    padding: 10px 12px;
    vertical-align: middle;

    &:not(.number) {
      text-align: start;
    }
    &:first-child {
      padding-inline-start: 16px;
    }
    &:last-child {
      padding-inline-end: 16px;
    }
  }

  th {
    font-weight: 600;
  }

  thead th {
    padding-block: 8px;
    background: var(--wash);
    color: var(--ink-soft);
    font-size: var(--text-small);
  }

  // The padding makes a target of full size without making the row taller.
  .sort {
    min-inline-size: var(--target);
    min-block-size: var(--target);
    margin-block: -12px;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: inherit;
    cursor: pointer;

    &:hover {
      color: var(--accent);
    }
  }
  [aria-sort] .sort {
    color: var(--ink);
  }
  [aria-sort='ascending'] .sort::after {
    content: '\a0↑' / '';
  }
  [aria-sort='descending'] .sort::after {
    content: '\a0↓' / '';
  }

  tbody tr + tr {
    border-block-start: var(--hairline);
  }

  tfoot tr:first-child {
    border-block-start: 3px double var(--edge);
  }
  tfoot td {
    font-weight: 600;
  }
}

.total {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  padding-block-start: 8px;
  border-block-start: 3px double var(--edge);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
