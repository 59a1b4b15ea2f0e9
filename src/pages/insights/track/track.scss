.answer {
  display: flex;
  flex-wrap: wrap;
  border-block-start: 4px solid var(--tone);
}

// Each half draws the rule on its own side, and the sheet clips the outermost.
header {
  flex: 1 1 15rem;
  padding: clamp(16px, 2.4vw, 28px);
  background: color-mix(in srgb, var(--tone) 7%, var(--sheet));

  h2 {
    color: var(--tone);
    font-size: min(2.5rem, 12vw);
    line-height: 1.15;
  }

  p {
    margin-block-start: 4px;
    font-size: var(--text-large);
  }
}

ol {
  flex: 2 1 26rem;
  min-inline-size: 0;
  box-shadow:
    -1px 0 var(--rule),
    0 -1px var(--rule);
}

.step {
  flex-wrap: nowrap;
  padding-block: 12px;

  &.bad {
    color: var(--bad);
  }

  &.warn {
    color: var(--warn);
  }

  &.info {
    color: var(--ink-soft);

    .text {
      font-weight: 400;
    }
  }

  .eyebrow {
    color: inherit;
  }
}

.words {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-inline-size: 0;
}

.text {
  color: var(--ink);
  font-weight: 600;
}

.mark {
  flex: none;
  font-size: 24px;
}

.onward {
  flex: none;
  color: var(--edge);
  font-size: 18px;
}

app-credit-bar {
  padding: 16px;
}
