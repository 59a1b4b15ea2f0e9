nav {
  display: flex;
  flex-direction: column;
  inline-size: 15rem;
  block-size: 100%;
  padding-block: var(--ion-safe-area-top, 0) var(--ion-safe-area-bottom, 0);
  border-inline-end: var(--hairline);
  background: var(--sheet);
}

.institution {
  margin-inline: 20px;
  padding-block: 20px 16px;
  border-block-end: 3px double var(--rule);
  font-size: var(--text-large);
}

.sections {
  flex: 1;
  padding-block: 8px 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.eyebrow {
  padding: 10px 20px 0;
}

a,
.fold {
  display: flex;
  align-items: center;
  gap: 12px;
  min-block-size: var(--target);
  padding: 4px 20px;
  color: var(--ink);
  text-decoration: none;
  outline-offset: -2px;

  // A mouse is exact.
  @media (pointer: fine) {
    min-block-size: 30px;
  }

  &:hover,
  &:active {
    background: var(--wash);
  }

  &[aria-current] {
    background: var(--accent-tint);
    box-shadow: inset 3px 0 var(--accent);
    color: var(--accent);
    font-weight: 600;
  }

  &:not([aria-current]) ion-icon {
    color: var(--ink-soft);
  }
}

ion-icon {
  font-size: var(--text-large);
}

.fold {
  inline-size: 100%;
  padding-block: 9px;
  border: 0;
  border-block-start: var(--hairline);
  background: none;
  font: 600 1rem / 1.45 var(--serif);
  text-align: start;
  cursor: pointer;

  ion-icon {
    font-size: 0.875rem;
  }
  &[aria-expanded='true'] ion-icon {
    rotate: 180deg;
  }
}

[role='group']:has(a):has(.fold),
[role='group']:first-child:has(+ * > .fold) {
  padding-block-end: 8px;
}

.person {
  flex-direction: column;
  align-items: stretch;
  gap: 0;
  padding-block: 10px;
  border-block-start: var(--hairline);
}
