:host {
  --band-rule: 1px solid color-mix(in srgb, var(--on-band) 24%, transparent);

  display: flex;
  flex-wrap: wrap;
  overflow: clip;
  border-radius: var(--radius);
  background: var(--band);
  color: var(--on-band);
}

a {
  display: flex;
  flex-direction: column;
  color: inherit;
  text-decoration: none;
  outline-color: currentcolor;
  outline-offset: -4px;

  &:active {
    background: rgb(0 0 0 / 20%);
  }

  @media (hover: hover) {
    &:hover {
      background: rgb(0 0 0 / 12%);
    }
  }
}

.next {
  flex: 3 1 22rem;
  align-items: start;
  gap: 2px;
  min-inline-size: 0;
  padding: clamp(16px, 2vw, 24px);

  > * {
    max-inline-size: 100%;
  }
}

.title {
  font-size: clamp(1.25rem, 2.2vw, 1.75rem);
}

.button {
  margin-block-start: 10px;
  border-color: transparent;
  background: var(--on-band);
  color: var(--band);
}

// Each link draws the rules on its own two sides, and the band clips the outermost.
nav {
  display: grid;
  flex: 2 1 22rem;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  min-inline-size: 0;

  @container screen (max-width: 21rem) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  a {
    align-items: center;
    justify-content: center;
    gap: 6px;
    margin-block-start: -1px;
    margin-inline-start: -1px;
    padding: 14px 2px 12px;
    border-block-start: var(--band-rule);
    border-inline-start: var(--band-rule);
    font-size: clamp(0.75rem, 1.1vw, 0.875rem);
    text-align: center;
  }

  ion-icon {
    font-size: 24px;
  }
}
