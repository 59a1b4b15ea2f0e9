@use '../../config/theme/breakpoints';

:host {
  position: absolute;
  inset: 0;
  display: flex;
}

.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-inline-size: 0;
}

.pages {
  position: relative;
  flex: 1;

  // The tab bar, not the page, is next to the home bar.
  @include breakpoints.phone {
    --ion-safe-area-bottom: 0px;
  }
}

.shown + .pages {
  --ion-safe-area-top: 0px;
}

// Above a keyboard, the form needs the room.
:host-context(.typing) app-tab-bar {
  display: none;
}

.skip {
  position: absolute;
  z-index: 10;
  inset-block-start: 8px;
  inset-inline-start: 8px;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

@media print {
  :host,
  .column,
  .pages {
    position: static;
    display: block;
  }

  .skip,
  app-side-menu,
  app-sync-banner,
  app-tab-bar {
    display: none !important;
  }
}
