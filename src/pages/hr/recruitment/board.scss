:host {
  container-type: inline-size;
}

.board {
  display: grid;
  gap: 8px;

  @container (min-width: 34rem) {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
  @container (min-width: 58rem) {
    grid-template-columns: repeat(6, minmax(0, 1fr));
    min-block-size: 18rem;
  }
}

.column {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-inline-size: 0;
  padding: 4px;
  border-radius: var(--radius);
  background: var(--wash);

  h3 {
    padding: 6px 8px;
  }
  &.cdk-drop-list-dragging {
    outline: 2px dashed var(--accent);
  }
}

.card {
  padding: 0;
  cursor: grab;

  &.cdk-drag-placeholder {
    opacity: 0.4;
  }
}

.who {
  display: grid;
  gap: 2px;
  inline-size: 100%;
  min-block-size: var(--target);
  padding: 8px;
  border: 0;
  background: none;
  color: inherit;
  overflow-wrap: anywhere;
  text-align: start;
  cursor: pointer;

  &:active {
    background: var(--wash);
  }
}

.gist {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.moves {
  display: flex;
  align-items: center;
  border-block-start: var(--hairline);

  .plain {
    padding-inline: 8px 0;
    font-size: var(--text-small);
    text-align: start;
  }
  app-action-menu {
    margin-inline-start: auto;
  }
}
