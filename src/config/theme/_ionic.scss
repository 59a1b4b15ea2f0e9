@mixin ionic-colour($name, $token) {
  --ion-color-#{$name}: var(--#{$token});
  --ion-color-#{$name}-rgb: var(--#{$token}-rgb);
  --ion-color-#{$name}-contrast: var(--sheet);
  --ion-color-#{$name}-contrast-rgb: var(--sheet-rgb);
  --ion-color-#{$name}-shade: var(--#{$token});
  --ion-color-#{$name}-tint: var(--#{$token});
}

:root {
  // Ionic zeroes its own insets inside a dialog, so dialogs use these copies.
  @each $side in top, right, bottom, left {
    --inset-#{$side}: var(--ion-safe-area-#{$side}, 0px);
  }

  --ion-font-family: var(--sans);
  --ion-dynamic-font: initial;
  --ion-background-color: var(--paper);
  --ion-background-color-rgb: var(--paper-rgb);
  --ion-text-color: var(--ink);
  --ion-text-color-rgb: var(--ink-rgb);
  --ion-border-color: var(--rule);
  --ion-overlay-background-color: var(--sheet);
  --ion-toolbar-background: var(--paper);
  --ion-toolbar-color: var(--ink);
  --ion-toolbar-border-color: var(--rule);

  @include ionic-colour(primary, accent);
  @include ionic-colour(danger, bad);

  @for $step from 1 through 19 {
    --ion-background-color-step-#{$step * 50}: color-mix(in srgb, var(--ink) #{$step * 5%}, var(--paper));
    --ion-text-color-step-#{$step * 50}: color-mix(in srgb, var(--paper) #{$step * 5%}, var(--ink));
  }
}

html ion-header.header-md {
  box-shadow: none;
}

ion-icon {
  flex: none;
}

html ion-toast {
  --background: var(--ink);
  --color: var(--paper);
  --button-color: var(--paper);
  --border-radius: var(--radius);
  --box-shadow: none;
  --max-width: 480px;

  font-size: var(--text-body);

  &::part(button) {
    min-block-size: var(--target);
    text-transform: none;
  }

  &.raised {
    --ion-safe-area-bottom: 0px;
  }

  // A mouse need not wait for it to go. A finger that taps it away must not press what it hides.
  @media (hover: hover) {
    &.passing::part(wrapper),
    &.passing::part(container) {
      pointer-events: none;
    }
  }
}

// As tall as its content: a sheet from the bottom of a phone, and a dialog at a desk.
html ion-modal.dialog {
  --width: calc(100% - 2 * max(var(--inset-left), var(--inset-right)));
  --height: auto;
  --background: var(--sheet);
  --border-radius: 12px 12px 0 0;
  --box-shadow: var(--float) !important;
  --backdrop-opacity: 0.45 !important;
  --dialog-height: calc(100dvh - 24px - var(--inset-top));

  align-items: flex-end;

  > .ion-page {
    position: relative;
    max-block-size: var(--dialog-height);
    padding-block-end: var(--inset-bottom);
    contain: none;
  }

  &.quick > .ion-page {
    block-size: var(--dialog-height);

    @media (min-width: 768px) {
      block-size: 32rem;
    }
  }

  // Room for a picker's matches.
  @media (max-width: 767.98px) {
    > .ion-page:has(app-picker) {
      min-block-size: min(30rem, var(--dialog-height));
    }
  }

  @media (min-width: 768px) {
    --width: min(34rem, 100vw - 48px);
    --border-radius: var(--radius);
    --dialog-height: calc(100dvh - 64px);
    --inset-bottom: 0px;

    align-items: center;

    &.question {
      --width: min(28rem, 100vw - 48px);
    }

    &.wide {
      --width: min(52rem, 100vw - 48px);
    }
  }
}

.dialog-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-block-size: 60px;
  padding-block: 8px;
  padding-inline: 20px 8px;
  border-block-end: var(--hairline);
  flex: none;

  h2 {
    min-inline-size: 0;
    padding-block: 8px;
  }
}

.dialog-body {
  flex: 1 1 auto;
  min-block-size: 0;
  padding: 20px;
  overflow-y: auto;
  overscroll-behavior: contain;

  > * {
    flex: none;
  }
}

.dialog-foot {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  padding: 12px 20px;
  border-block-start: var(--hairline);

  &:empty {
    display: none;
  }

  @media (max-width: 767.98px) {
    .button {
      flex: 1 1 auto;
    }
  }
}

// Ionic turns off taps on a page in transition by an inherited property, which restyles all of it, twice. A cover is cheaper.
ion-router-outlet > .ion-page[style*='pointer-events'] {
  pointer-events: auto !important;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
    z-index: 1000;
  }
}
