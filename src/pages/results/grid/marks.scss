@use '../../../config/theme/breakpoints';

app-notice {
  flex: none;
}

app-mark-grid {
  --mark-columns: minmax(0, 1fr) min(4.75rem, 24vw) min(4.25rem, 21vw);

  @include breakpoints.desk {
    --mark-columns: minmax(0, 1fr) 6rem 11rem;
  }
}

.headings {
  display: grid;
  grid-template-columns: var(--mark-columns);
  gap: 8px;
  padding-block: 6px;
  padding-inline: 12px 8px;
  white-space: nowrap;

  @include breakpoints.desk {
    gap: 16px;
    padding-inline: 16px;
  }
}

app-search-box.grow {
  flex-basis: 5rem;
}

.foot {
  max-inline-size: 44rem;
  row-gap: 4px;

  > p {
    flex: 1 1 14rem;
  }
}

.problem {
  padding: 0;
  border: 0;
  background: none;
  font-weight: 600;
  text-align: start;
  text-decoration: underline;
  cursor: pointer;
}

.keys {
  display: flex;
  gap: 8px;

  @include breakpoints.phone {
    flex: 1 1 18rem;

    > * {
      flex: 1 1 auto;
      font-size: min(var(--text-body), 5.5vw);
      padding-inline: 4px;
    }
  }
}

// With a phone's keyboard open, the room goes to the rows.
@media (max-height: 560px) {
  :host:has(app-mark-grid:focus-within) {
    .tools,
    ::ng-deep .masthead {
      display: none;
    }
  }
}
