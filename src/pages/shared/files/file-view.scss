:host {
  display: flex;
  flex-direction: column;
  min-block-size: 0;
  max-block-size: var(--view-height, 75dvh);
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--sheet);
  overflow: clip;
}

.bar {
  display: flex;
  flex: none;
  align-items: center;
  min-block-size: var(--target);
  padding-inline: 12px 4px;
  border-block-end: var(--hairline);
}

.name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.stage {
  flex: 1 1 auto;
  min-block-size: 0;
  padding: 8px;
  outline-offset: -2px;
  background: var(--wash);
  overflow: auto;
  scrollbar-gutter: stable;
}

img {
  display: block;
  max-inline-size: none;
}

pre {
  margin: 0;
  padding: 8px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.message {
  align-items: center;
  padding: 48px 16px;
  text-align: center;

  app-meter {
    inline-size: min(16rem, 100%);
  }
}
