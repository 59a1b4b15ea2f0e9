@use '../../../config/theme/breakpoints';

:host {
  display: grid;
  grid-template-columns: var(--mark-columns);
  align-items: center;
  gap: 8px;
  block-size: var(--row-height);
  padding-inline: 12px 8px;
  border-block-end: var(--hairline);
  contain: strict;
}

:host(:focus-within) {
  background: var(--accent-tint);
}

.student,
.outcome {
  display: flex;
  flex-direction: column;
  line-height: 1.3;
  white-space: nowrap;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

.name {
  align-self: start;
  max-inline-size: 100%;
}

.outcome > * {
  font-size: min(1em, 4.25vw);
}

.outcome > .state {
  font-size: min(var(--text-small), 4.25vw);
}

input {
  padding-inline: 8px;
  font-variant-numeric: tabular-nums;
  text-align: end;

  &:read-only {
    border-color: transparent;
    background: none;
  }
}

@include breakpoints.desk {
  :host {
    gap: 16px;
    padding-inline: 16px;
  }

  .student,
  .outcome {
    flex-direction: row;
    align-items: baseline;
    gap: 16px;
  }

  .student-no {
    flex: none;
    order: -1;
    min-inline-size: 5rem;
  }

  .grade {
    inline-size: 4.5rem;
  }
}
