:host {
  padding-block-end: var(--ion-safe-area-bottom, 0);
  background: var(--sheet);
}

nav {
  display: flex;
  padding-inline: var(--inset-left) var(--inset-right);
  border-block-start: var(--hairline);
}

a {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  color: var(--ink-soft);
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;

  &:active {
    background: var(--wash);
  }

  &[aria-current] {
    box-shadow: inset 0 2px var(--accent);
    color: var(--accent);
    font-weight: 600;
  }
}

.tabs a {
  flex: 1 1 auto;
  flex-direction: column;
  gap: 2px;
  min-inline-size: var(--target);
  min-block-size: 54px;

  // Six tabs must fit the narrowest phone at the largest text size.
  font-size: min(0.75rem, 3.9vw);

  ion-icon {
    font-size: 22px;
  }

  app-count {
    position: absolute;
    inset-block-start: 4px;
    inset-inline-start: calc(50% + 6px);
  }
}
