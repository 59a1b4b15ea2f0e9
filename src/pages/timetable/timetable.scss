.days {
  overflow: hidden;

  section + section {
    border-block-start: 1px solid var(--rule);
  }

  h3 {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    margin: 0;
    padding: 8px 16px;
    background: var(--wash);
    font: inherit;
    font-weight: 600;
  }

  .today h3 {
    color: var(--accent);
    box-shadow: inset 0 -2px var(--accent);
  }

  .quiet {
    margin: 0;
    padding: 12px 16px;
  }
}

.layout {
  margin-inline-start: auto;
}

.jump {
  inline-size: auto;
}
