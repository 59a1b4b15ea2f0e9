:host {
  display: contents;
}

#findings {
  flex: 1 1 auto;
  min-block-size: 0;
  margin: -8px -20px -20px;
  overflow-y: auto;
}

.eyebrow {
  padding: 12px 20px 4px;
}

.row {
  gap: 0 12px;
  min-block-size: var(--target);
  padding: 8px 20px;
  overflow-wrap: anywhere;

  &[aria-selected='true'] {
    background: var(--accent-tint);
    box-shadow: inset 3px 0 var(--accent);
  }
}

ion-icon {
  flex: none;
  font-size: 1.25em;
}
