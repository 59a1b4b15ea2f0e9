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

@media (width >= 992px) {
  .week {
    display: grid;
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    min-block-size: 20rem;

    section + section {
      border-block-start: 0;
      border-inline-start: 1px solid var(--rule);
    }

    h3,
    .quiet {
      padding-inline: 12px;
    }
  }
}

.jump {
  inline-size: auto;
}
