app-search-box {
  flex-basis: 14rem;
}

.table {
  line-height: 1.25;

  th,
  td {
    padding-block: 4px;
  }

  .small {
    display: block;
    font-weight: 400;
  }

  .who {
    position: sticky;
    inset-inline-start: 0;
    min-inline-size: min(13rem, 34vw);
    box-shadow: inset -1px 0 var(--rule);
    overflow-wrap: anywhere;
  }

  tbody .who {
    background: var(--sheet);
  }

  .mark {
    padding: 0;

    > * {
      display: grid;
      place-content: center;
      inline-size: 100%;
      min-inline-size: var(--target);
      min-block-size: var(--target);
      padding: 4px 8px;
      border: 0;
      background: none;
      font-weight: 600;
      text-align: center;
      text-decoration: none;
      outline-offset: -2px;
    }

    > :is([href], :enabled) {
      cursor: pointer;
    }
    > a:not([href]) {
      color: inherit;
    }

    > .good {
      font-weight: 400;
    }
    > .bad,
    > .warn {
      background: color-mix(in srgb, currentcolor 9%, transparent);
    }
    > :is([href], :enabled):is(:hover, :active) {
      background: var(--wash);
    }
  }
}

.time {
  color: var(--ink-soft);
  font-weight: 400;
}

// Takes the room that a few classes leave, so that marks stay beside their names.
.table .spare {
  inline-size: 100%;
  padding: 0;
}

thead .spare {
  background: var(--wash);
}
