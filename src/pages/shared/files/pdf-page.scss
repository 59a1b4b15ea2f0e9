app-pdf-page {
  position: relative;
  display: block;
  margin: 0 auto 8px;
  outline: var(--hairline);
  background: #fff;
  color: #000;
  overflow: clip;
  direction: ltr;

  canvas {
    position: absolute;
    inline-size: 100%;
    block-size: 100%;
  }

  .pdf-link {
    position: absolute;
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;

    &:is(:hover, :active) {
      background: rgb(0 90 255 / 15%);
    }
  }

  // Invisible words over the picture. pdf.js places each one through these properties.
  .pdf-text {
    --scale-round-x: 1px;
    --scale-round-y: 1px;

    position: absolute;
    inset: 0;
    line-height: 1;
    transform-origin: 0 0;
    text-size-adjust: none;
    forced-color-adjust: none;

    &[data-main-rotation='90'] {
      transform: rotate(90deg) translateY(-100%);
    }
    &[data-main-rotation='180'] {
      transform: rotate(180deg) translate(-100%, -100%);
    }
    &[data-main-rotation='270'] {
      transform: rotate(270deg) translateX(-100%);
    }

    > * {
      position: absolute;
      color: transparent;
      font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height, 0px));
      white-space: pre;
      transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size, 1)));
      transform-origin: 0 0;
      user-select: text;
    }

    ::selection {
      background: rgb(0 90 255 / 25%);
      color: transparent;
    }
  }
}
