// A row of tabs or links that scrolls sideways. The current one has aria-selected or aria-current.
.strip {
  position: relative;
  display: flex;
  flex: none;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--rule);
  scrollbar-width: none;

  // Fades at an end that hides more. A strip that fits has no scroll timeline, and so no fade.
  @supports (animation-timeline: scroll()) {
    animation: fade-ends linear both;
    animation-timeline: scroll(self inline);
  }

  > * {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 6px;
    min-block-size: var(--target);
    padding: 8px 16px;
    border: 0;
    background: none;
    color: var(--ink-soft);
    font-weight: 600;
    text-decoration: none;
    white-space: nowrap;
    outline-offset: -2px;
    cursor: pointer;

    &:hover {
      color: var(--ink);
    }
    &:active {
      background: var(--wash);
    }
    &[aria-selected='true'],
    &[aria-current] {
      box-shadow: inset 0 -2px var(--accent);
      color: var(--accent);
    }
  }
}

@keyframes fade-ends {
  0%,
  4% {
    mask-image: linear-gradient(to left, transparent, black 40px);
  }
  5%,
  95% {
    mask-image: linear-gradient(to right, transparent, black 32px, black calc(100% - 32px), transparent);
  }
  96%,
  100% {
    mask-image: linear-gradient(to right, transparent, black 40px);
  }
}
