@use 'sass:color';
@use 'sass:list';
@use 'breakpoints';

// Each pair is light, then dark.
$colours: (
  paper: #f7f4ec #151714,
  sheet: #fffdf8 #1d201c,
  wash: #efebdf #272b26,
  ink: #1f231e #ece9df,
  ink-soft: #5b6057 #a9ada1,
  rule: #ddd7c7 #343932,
  edge: #85887c #767b70,
  good: #22663a #8fd3a1,
  warn: #82530a #e8bd6d,
  bad: #a52a22 #f4a097,
  info: #24568c #9cc2ee,
);

$accents: (
  'forest': #1d5c43 #86cfa9,
  'ocean': #12596f #7fcbe3,
  'indigo': #3b3f94 #b0b5f7,
  'plum': #6d2f6b #e0a8dc,
  'oxblood': #7d2230 #f0a6b0,
  'copper': #8a4416 #efb083,
  'slate': #3d4b5a #b3c3d4,
);

// Ionic needs each colour's channels as well, to mix its own tints.
@mixin colour($name, $value) {
  --#{$name}: #{$value};
  --#{$name}-rgb: #{color.channel($value, 'red')}, #{color.channel($value, 'green')}, #{color.channel($value, 'blue')};
}

@mixin palette($side) {
  @each $name, $pair in $colours {
    @include colour($name, list.nth($pair, $side));
  }

  @each $name, $pair in $accents {
    @if $name == 'forest' {
      @include colour(accent, list.nth($pair, $side));
    }
    --accent-#{$name}: #{list.nth($pair, $side)};
  }

  @each $name, $pair in $accents {
    &[data-accent='#{$name}'] {
      @include colour(accent, list.nth($pair, $side));
    }
  }
}

html {
  color-scheme: light;

  --on-accent: var(--sheet);
  --band: var(--accent);
  --on-band: var(--on-accent);
  --accent-tint: rgba(var(--accent-rgb), 0.09);
  --serif: 'Source Serif 4', georgia, serif;
  --sans: system-ui, -apple-system, 'Segoe UI', roboto, 'Noto Sans', sans-serif;
  --text-small: 0.8125rem;
  --text-body: 0.9375rem;
  --text-large: 1.125rem;
  --text-title: 1.5rem;
  // Capped, so that at the largest text size a sum of money still fits one line of a narrow phone.
  --text-figure: min(2rem, 10vw);
  --radius: 6px;
  --target: 44px;
  --gutter: 16px;
  --column: 1200px;
  --hairline: 1px solid var(--rule);
  --float: 0 8px 32px rgb(0 0 0 / 22%);

  @include palette(1);

  @include breakpoints.desk {
    --gutter: 32px;
  }
}

// Paper is always printed light.
@media screen {
  html.dark {
    color-scheme: dark;

    // The dark theme's accent is pale, and a whole band of it would glare.
    --band: color-mix(in srgb, var(--accent) 22%, var(--paper));
    --on-band: var(--ink);

    @include palette(2);
  }
}
