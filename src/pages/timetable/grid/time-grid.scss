:host {
  --hour-lines: var(--rule) 0 1px, transparent 1px calc(100% / var(--hours));

  page: timetable;
  print-color-adjust: exact;
}

h3 {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 8px;
  margin: 0;
  padding: 8px;
  background: var(--wash);
  font: inherit;
  font-weight: 600;
}

.today {
  color: var(--accent);
  box-shadow: inset 0 -2px var(--accent);
}

.axis {
  display: grid;
  font-variant-numeric: tabular-nums;

  span {
    overflow: clip;
    white-space: nowrap;
  }
}

.track {
  position: relative;
  user-select: none;

  > * {
    position: absolute;
  }

  &.holiday {
    background-color: var(--wash);
  }
}

.block,
.ghost {
  overflow: clip;
  padding: 2px 6px;
  border-radius: 3px;
  font-size: var(--text-small);
  line-height: 1.25;
}

.block {
  --tone: var(--accent);

  // Lines that do not fit wrap into a column out of sight, so that none is cut in half.
  display: flex;
  flex-flow: column wrap;
  gap: 0 8px;
  border: 1px solid var(--sheet);
  background: color-mix(in srgb, var(--tone) 13%, var(--sheet));
  box-shadow: inset 3px 0 var(--tone);
  color: var(--ink);
  text-align: start;
  outline-offset: -2px;
  cursor: pointer;

  > * {
    inline-size: 100%;
    overflow: clip;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  b {
    font-weight: 600;
  }

  &:hover {
    background: color-mix(in srgb, var(--tone) 22%, var(--sheet));
  }

  &.hall {
    --tone: var(--info);
  }

  &.changed {
    --tone: var(--warn);
  }

  &.cancelled {
    --tone: var(--bad);

    b {
      text-decoration: line-through;
    }
  }
}

.gap {
  background: rgba(var(--good-rgb), 0.16);
}

.ghost {
  border: 2px solid var(--good);
  background: var(--sheet);
  font-weight: 600;
  pointer-events: none;
  scroll-margin: 6rem;

  &.blocked {
    border: 2px dashed var(--bad);
  }
}

.now {
  pointer-events: none;
  outline: 1px solid var(--bad);
}

:host(.moving) .track,
:host(.moving) .block {
  cursor: grabbing;
}

// Only the free places keep a colour.
:host(.moving) .block {
  --tone: var(--edge);

  background: var(--paper);
}

.bar {
  position: sticky;
  inset-block-end: 16px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;

  &.floating {
    padding: 8px 16px;
  }
}

.week {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  grid-template: auto calc(var(--hours) * 3.75rem) / auto;

  .column {
    display: grid;
    grid-row: span 2;
    grid-template: subgrid / minmax(0, 1fr);
  }

  section {
    border-inline-start: var(--hairline);
  }

  .corner {
    background: var(--wash);
  }

  .axis {
    grid-auto-rows: minmax(0, 1fr);
    text-align: end;

    span {
      padding: 2px 8px;
      border-block-start: var(--hairline);
    }
  }

  .track {
    background-image: repeating-linear-gradient(to bottom, var(--hour-lines));

    > * {
      inset-block-start: var(--from);
      inset-inline-start: calc(100% * var(--lane, 0) / var(--lanes, 1));
      block-size: var(--length);
      inline-size: calc(100% / var(--lanes, 1));
    }
  }

  @media print {
    grid-template-rows: auto 135mm;
    break-inside: avoid;
  }
}

.rooms {
  // A day that is out of sight is not laid out.
  content-visibility: auto;
  contain-intrinsic-block-size: auto calc((var(--tracks) + 1) * 2.75rem);

  .head,
  .room {
    display: grid;
    grid-template-columns: 9.5rem minmax(0, 1fr);
    break-inside: avoid;
  }

  .head {
    position: sticky;
    inset-block-start: 0;
    z-index: 1;
    background: var(--wash);
  }

  .room {
    border-block-start: var(--hairline);
  }

  .name {
    align-self: center;
    padding: 4px 8px;
    overflow-wrap: anywhere;
  }

  .axis {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    align-items: end;

    span {
      padding: 8px 4px;
      border-inline-start: var(--hairline);
    }
  }

  .track {
    min-block-size: calc(var(--deep) * 2.75rem);
    background-image: repeating-linear-gradient(to right, var(--hour-lines));

    > * {
      inset-block-start: calc(100% * var(--lane, 0) / var(--lanes, 1));
      inset-inline-start: var(--from);
      block-size: calc(100% / var(--lanes, 1));
      inline-size: var(--length);
    }
  }

  @media print {
    content-visibility: visible;

    & + & {
      break-before: page;
    }
  }
}
