select {
  inline-size: auto;
}

.month {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  container-type: inline-size;
}

.weekday {
  font-size: min(var(--text-small), 4.4vw);
  padding: 8px 0;
  background: var(--wash);
  text-align: center;
}

.day {
  display: flex;
  flex-direction: column;
  gap: 2px;
  min-block-size: 3.5rem;
  padding: 4px;
  border: 0;
  background: none;
  box-shadow: 0 0 0 0.5px var(--rule);
  color: inherit;
  font-size: var(--text-small);
  outline-offset: -2px;
  cursor: pointer;

  &:active,
  &[aria-pressed='true'] {
    background: var(--wash);
    box-shadow: inset 0 0 0 2px var(--accent);
  }
}

.today .date {
  color: var(--accent);
  font-weight: 700;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.tag {
  border: 1px solid transparent;
  border-radius: 3px;
  background: var(--accent-tint);

  &.pending {
    border: 1px dashed var(--edge);
    background: none;
  }
}

.name {
  display: none;
  overflow: hidden;
  padding-inline: 3px;
  text-align: start;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@container (min-width: 34rem) {
  .day {
    min-block-size: 5.5rem;
  }
  .name {
    display: block;
  }
  .count {
    display: none;
  }
}
