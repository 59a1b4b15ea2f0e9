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
  padding-inline: 20px;
}

ion-icon {
  flex: none;
  font-size: 1.25em;
}
