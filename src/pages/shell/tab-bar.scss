:host {
  padding-block-end: var(--ion-safe-area-bottom, 0);
  background: var(--sheet);
}

nav {
  display: flex;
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
    color: var(--accent);
    font-weight: 600;
  }
}

.siblings {
  overflow-x: auto;
  scrollbar-width: none;

  // A shade at each edge that hides more, covered by the sheet's colour once that end is reached.
  background:
    linear-gradient(var(--sheet) 0 0) left / 24px 100% no-repeat local,
    linear-gradient(var(--sheet) 0 0) right / 24px 100% no-repeat local,
    linear-gradient(to right, var(--rule), transparent) left / 24px 100% no-repeat,
    linear-gradient(to left, var(--rule), transparent) right / 24px 100% no-repeat;

  a {
    flex: 1 0 auto;
    gap: 4px;
    min-block-size: var(--target);
    padding-inline: 8px;
    font-size: var(--text-small);

    &[aria-current] {
      background: var(--accent-tint);
      box-shadow: inset 0 2px var(--accent);
    }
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
