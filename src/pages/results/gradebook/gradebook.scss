app-notice {
  flex: none;
}

app-mark-grid {
  --cell-width: 6rem;
  --fixed-start: min(13rem, 36vw);
  --fixed-end: 6.5rem;
}

.headings {
  align-items: end;
  background: var(--wash);

  > .figure {
    padding-block: 6px;
    padding-inline: 0 4px;
    line-height: 1.25;
    white-space: normal;
  }

  .title {
    display: -webkit-box;
    overflow: hidden;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .scale {
    display: block;
    font-weight: 400;
  }
}

app-search-box.grow {
  flex-basis: 5rem;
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
