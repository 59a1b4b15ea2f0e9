.count {
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}
@media (max-width: 575px) {
  button {
    flex: 1 0 auto;
    padding-inline: 8px;
    font-size: 0.875rem;
  }
}
/* Beneath a section's strip, a second row of underlined tabs would look like more of the same. */
@media (max-width: 991.98px) {
  :host-context(.in-section) {
    .strip {
      border-radius: var(--radius);
      background: var(--wash);
      box-shadow: none;
    }
    button {
      border: 3px solid transparent;
      border-radius: calc(var(--radius) + 1px);
      padding: 4px 8px;
    }
    button[aria-selected='true'] {
      background: var(--sheet) padding-box;
      box-shadow: inset 0 0 0 1px var(--edge);
    }
  }
}
