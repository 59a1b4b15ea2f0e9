// Ionic gives its own buttons this class too.
.button:where(:not(ion-button, ion-back-button, ion-menu-button)) {
  --tone: var(--accent);

  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-inline-size: var(--target);
  max-inline-size: 100%;
  min-block-size: var(--target);
  padding: 6px 16px;
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: transparent;
  color: var(--tone);
  font-size: var(--text-body);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  user-select: none;

  ion-icon {
    font-size: 1.25em;
  }

  @media (hover: hover) {
    &:hover {
      background: color-mix(in srgb, var(--tone) 7%, transparent);
    }
  }

  &:active {
    background: color-mix(in srgb, var(--tone) 16%, transparent);
  }
  &.danger {
    --tone: var(--bad);
  }
  &.plain,
  &.icon {
    padding-inline: 10px;
    border-color: transparent;
  }
  &.icon {
    --tone: var(--ink-soft);
    flex: none;
    padding: 0;
    font-size: 18px;
  }
  &.block {
    display: flex;
    inline-size: 100%;
  }

  &.primary {
    border-color: transparent;
    background: var(--tone);
    color: var(--on-accent);

    &:hover {
      background: color-mix(in srgb, var(--tone) 88%, var(--ink));
    }
    &:active {
      background: color-mix(in srgb, var(--tone) 70%, var(--ink));
    }
  }

  &:disabled,
  &[aria-disabled='true'] {
    opacity: 0.5;
    pointer-events: none;
  }

  &[aria-busy='true']::before {
    content: '';
    inline-size: 1em;
    block-size: 1em;
    border: 2px solid;
    border-inline-end-color: transparent;
    border-radius: 50%;
    animation: turn 0.8s linear infinite;
  }
}

// Joined buttons, of which the chosen one has aria-pressed or aria-checked.
.segments {
  display: inline-flex;
  inline-size: fit-content;
  max-inline-size: 100%;

  > .button {
    flex: 1 1 auto;
    padding-inline: 12px;
    border-radius: 0;

    &:first-child {
      border-start-start-radius: var(--radius);
      border-end-start-radius: var(--radius);
    }
    &:last-child {
      border-start-end-radius: var(--radius);
      border-end-end-radius: var(--radius);
    }
    + .button {
      margin-inline-start: -1px;
    }

    &[aria-pressed='true'],
    &[aria-checked='true'] {
      border-color: var(--tone);
      background: var(--tone);
      color: var(--on-accent);
    }
  }
}

@keyframes turn {
  to {
    rotate: 1turn;
  }
}
