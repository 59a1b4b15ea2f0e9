.control {
  inline-size: 100%;
  min-inline-size: 0;
  min-block-size: var(--target);
  padding: 8px 12px;
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background-color: var(--sheet);
  // Safari zooms the page for any field below 16 px.
  font-size: max(1rem, 16px);
  line-height: 1.35;
  appearance: none;

  &::placeholder {
    color: var(--ink-soft);
    opacity: 1;
  }
  &::-webkit-date-and-time-value {
    text-align: start;
  }
  &:focus-visible,
  &:focus-within {
    outline: 2px solid var(--accent);
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--bad);
    outline-color: var(--bad);
  }
  &:disabled {
    border-color: var(--rule);
    background-color: var(--wash);
    color: var(--ink-soft);
  }
}

textarea.control {
  display: block;
  resize: vertical;
}

select.control {
  padding-inline-end: 32px;
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'%3E%3Cpath d='m1 1.5 5 5 5-5' fill='none' stroke='%2385887c' stroke-width='1.75'/%3E%3C/svg%3E");
  background-position: right 12px center;
  background-repeat: no-repeat;
  background-size: 12px;
  text-overflow: ellipsis;

  &:dir(rtl) {
    background-position: left 12px center;
  }
}

input[type='checkbox'],
input[type='radio'] {
  flex: none;
  inline-size: 20px;
  block-size: 20px;
  margin: 0;
  accent-color: var(--accent);
  cursor: pointer;
}

// A label around a checkbox or radio button, which makes it large enough for a thumb.
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-inline-size: var(--target);
  min-block-size: var(--target);
  cursor: pointer;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-inline-size: 0;
}

.field-label {
  font-weight: 600;

  .optional {
    color: var(--ink-soft);
    font-weight: 400;
  }
}

.field-hint,
.field-error {
  font-size: var(--text-small);
}
.field-hint {
  color: var(--ink-soft);
}
.field-error {
  color: var(--bad);
  font-weight: 600;
}
