.day {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  padding: 12px 16px;
}

h3 {
  flex: 0 0 7rem;
  font-size: var(--text-body);
}

.slot {
  flex: 1 1 13rem;
  min-inline-size: 0;
}

.papers {
  display: grid;
  gap: 4px;

  &:empty {
    display: none;
  }
  &.compact {
    grid-template-columns: repeat(auto-fill, minmax(7.5rem, 1fr));
  }
}

.paper {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-block-size: var(--target);
  padding: 4px 10px;
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--paper);
  color: inherit;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;

  &:hover,
  &:active {
    border-color: var(--accent);
  }
  &.clashes {
    border-color: var(--bad);
  }
  strong {
    flex: none;
  }
}
