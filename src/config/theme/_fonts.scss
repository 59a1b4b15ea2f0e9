// The package's per-subset sheets name no ranges, so a browser would fetch every file for every page.
@font-face {
  font-family: 'Source Serif 4';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/source-serif-4/files/source-serif-4-vietnamese-600-normal.woff2') format('woff2');
  unicode-range: U+1EA0-1EF9;
}

@font-face {
  font-family: 'Source Serif 4';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/source-serif-4/files/source-serif-4-latin-ext-600-normal.woff2') format('woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+0304, U+0308, U+0329, U+1D00-1DBF, U+1E00-1E9F,
    U+1EF2-1EFF, U+2020, U+20A0-20AB, U+20AD-20C4, U+2113, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: 'Source Serif 4';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2') format('woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+0304, U+0308, U+0329, U+2000-206F, U+20AC,
    U+2122, U+2191, U+2193, U+2212, U+2215, U+FEFF, U+FFFD;
}
