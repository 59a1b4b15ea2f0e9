.control {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 0 4px;
  padding: 0;

  &.wrong {
    border-color: var(--bad);
    outline-color: var(--bad);
  }
}

input {
  flex: 1 1 9rem;
  min-inline-size: 0;
  min-block-size: calc(var(--target) - 2px);
  padding: 0 12px;
  border: 0;
  outline: none;
  background: none;
  text-overflow: ellipsis;

  &::placeholder {
    color: var(--ink-soft);
  }

  // Lies over the chosen name, so that a press there starts a new search.
  &.settled {
    position: absolute;
    inset: 0;
    inline-size: calc(100% - var(--target));
    caret-color: transparent;
    cursor: pointer;
  }
}

.chip {
  display: flex;
  align-items: center;
  justify-content: space-between;
  max-inline-size: 100%;
  padding-inline-start: 12px;

  &:not(.only) {
    flex: 1 1 100%;
    border-block-end: var(--hairline);
  }
  &.only {
    flex: 1;
    margin-block: -1px;
  }
  &.only:has(+ input:not(.settled)) {
    display: none;
  }
}

.floating {
  inline-size: 100%;
  margin-block: 4px;
}

[role='listbox'] {
  max-block-size: min(17rem, 38dvh);
  overflow-y: auto;
}

.row {
  padding-inline: 12px;
}

[role='status'] {
  padding: 10px 12px;
}
