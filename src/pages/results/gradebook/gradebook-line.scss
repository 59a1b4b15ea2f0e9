// A student's row and the heading row, which must line up. The page sets the widths.
:host(.line),
.headings {
  display: flex;
  align-items: center;
  gap: 4px;
  inline-size: max-content;
  min-inline-size: 100%;

  > * {
    flex: none;
    inline-size: var(--cell-width);
  }

  > .student,
  > .sum {
    position: sticky;
    display: flex;
    align-self: stretch;
    background: inherit;
  }

  > .student {
    inset-inline-start: 0;
    flex: 1 0 auto;
    flex-direction: column;
    justify-content: center;
    inline-size: var(--fixed-start);
    padding-inline: 12px 4px;
    line-height: 1.3;
    white-space: nowrap;

    > * {
      overflow: hidden;
      text-overflow: ellipsis;
    }
  }

  > .sum {
    inset-inline-end: 0;
    align-items: center;
    justify-content: end;
    gap: 6px;
    inline-size: var(--fixed-end);
    padding-inline-end: 12px;
    border-inline-start: var(--hairline);
  }
}

:host(.line) {
  block-size: var(--row-height);
  border-block-end: var(--hairline);
  background: var(--sheet);
}

:host(.line:focus-within) {
  background: var(--wash);
}

.figure {
  padding-inline: 8px;
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}

input {
  padding-inline: 8px;
  font-variant-numeric: tabular-nums;
  text-align: end;

  &::placeholder {
    font-size: var(--text-small);
  }

  &:read-only {
    border-color: transparent;
    background: none;
  }

  &[data-state='unsent'] {
    border-style: dashed;
    border-color: var(--warn);
  }
}

// Two fixed columns would leave a phone no room for marks.
@media (max-width: 600px) {
  :host(.line) > .sum,
  .headings > .sum {
    position: static;
  }
}
