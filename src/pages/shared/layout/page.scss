@use '../../../config/theme/breakpoints';

:host {
  --start: calc(var(--gutter) + var(--ion-safe-area-left, 0px));
  --end: calc(var(--gutter) + var(--ion-safe-area-right, 0px));

  background: var(--paper);
}

ion-header {
  border-block-end: 1px solid transparent;

  &.ruled {
    border-color: var(--rule);
  }
}

ion-toolbar {
  --min-height: 48px;
  --padding-start: 0;
  --padding-end: 0;
  --padding-top: 0;
  --padding-bottom: 0;
}

.bar,
.column {
  max-inline-size: calc(var(--column) + 2 * var(--gutter));
  margin-inline: auto;
}

.bar {
  display: flex;
  align-items: center;
  padding-inline: var(--gutter) calc(var(--gutter) - 10px);
}

ion-back-button {
  --color: var(--accent);
  --ion-toolbar-color: var(--accent);
  --border-radius: var(--radius);
  --min-height: var(--target);
  --icon-font-size: 20px;
  --icon-margin-start: 0;
  --icon-margin-end: 0;
  --icon-padding-end: 2px;
  --padding-start: 2px;
  --padding-end: 10px;

  flex: none;
  margin-inline-start: -8px;
  font-size: var(--text-body);
  font-weight: 600;
  text-transform: none;
}

.name {
  flex: 1;
  min-inline-size: 0;
  overflow: hidden;
  font-size: 1rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.section {
  font-size: min(1.375rem, 7vw);
}

.campus {
  color: var(--accent);
}

.column {
  padding: 4px var(--end) 32px var(--start);

  &.reading > ::ng-deep * {
    inline-size: 100%;
    max-inline-size: 44rem;
  }

  &.fill {
    block-size: 100%;
    padding-block-end: 12px;
    // With large text on a small screen, not even the fixed parts may fit.
    overflow-y: auto;
  }
}

.masthead {
  flex: none;
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  gap: 12px 16px;
  min-block-size: var(--target);
}

.titles {
  flex: 999 1 auto;
  min-inline-size: 0;
  max-inline-size: 100%;

  // A heading stands at the same height on every page, level with its buttons.
  > .cluster:has(> h1:not(.visually-hidden)) {
    min-block-size: var(--target);
  }

  // It wraps before it pushes the actions onto a line of their own.
  > .soft {
    min-inline-size: min(11rem, 100%);
    contain: inline-size;
  }
}

// On a line of their own, a phone's actions fill it.
@media (max-width: 575px) {
  .actions,
  app-action-bar,
  .actions ::ng-deep .button:not(.icon) {
    flex: 1 1 auto;
  }
}

:host(.in-section) {
  .column {
    padding-block-start: 12px;
  }
  .masthead {
    min-block-size: 0;
  }
}

.bare {
  .titles {
    position: absolute;
  }
  &:not(:has(.actions > :not([hidden]))) {
    position: absolute;
  }
}

h1 {
  @include breakpoints.desk {
    font-size: var(--text-figure);
  }
}

.actions:not(:has(> :not([hidden]))),
.foot:empty {
  display: none;
}

.foot {
  padding-block: 8px;
  padding-inline: max(var(--start), (100% - var(--column)) / 2) max(var(--end), (100% - var(--column)) / 2);
  border-block-start: var(--hairline);
  background: var(--sheet);
}
