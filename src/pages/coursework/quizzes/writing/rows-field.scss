legend {
  margin-block-end: 4px;
}
fieldset {
  min-inline-size: 0;
}
.line {
  display: flex;
  align-items: start;
  gap: 8px;
}
.line:not(:last-of-type) {
  padding-block-end: 8px;
}
.cells {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: start;
  gap: 8px;
  min-inline-size: 0;

  > * {
    flex: 4 1 12rem;
    min-inline-size: 0;
    overflow-wrap: anywhere;
  }
  > .figure {
    flex: 1 1 5rem;
  }
}
.check {
  flex: none;
  justify-content: center;
}
