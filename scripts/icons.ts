// Draws every icon and splash screen from one mark: a portico standing on a ledger's double rule.
import { chromium } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { chromiumOptions } from './chromium';

const MARK = 'M13,25 L32,12 L51,25 Z M20,30 V41 M32,30 V41 M44,30 V41 M14,46.5 H50 M14,52 H50';
const MARK_SIZE = 64;
const STROKE = 3;
const [FOREST, PAPER, MINT, NIGHT] = ['#1d5c43', '#f7f4ec', '#86cfa9', '#151714'];
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/App/App/Assets.xcassets';

interface Drawing {
  /** The side of the square that the mark is centred in, in the mark's own units. */
  canvas: number;
  ink: string;
  ground?: string;
  corner?: number;
}

function svg({ canvas, ink, ground = 'none', corner = 0 }: Drawing): string {
  const inset = (canvas - MARK_SIZE) / 2;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvas} ${canvas}">` +
    `<rect width="${canvas}" height="${canvas}" rx="${corner}" fill="${ground}"/>` +
    `<path d="${MARK}" transform="translate(${inset} ${inset})" fill="none" stroke="${ink}" ` +
    `stroke-width="${STROKE}" stroke-linecap="round" stroke-linejoin="round"/></svg>\n`
  );
}

function androidVector({ canvas, ink, ground }: Drawing, dp: number): string {
  const inset = (canvas - MARK_SIZE) / 2;
  const square = `    <path android:fillColor="${ground}" android:pathData="M0,0 H${canvas} V${canvas} H0 Z" />\n`;
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${canvas}" android:viewportHeight="${canvas}">
${ground ? square : ''}    <group android:translateX="${inset}" android:translateY="${inset}">
        <path android:pathData="${MARK}"
            android:strokeColor="${ink}" android:strokeWidth="${STROKE}" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;
}

const TILE: Drawing = { canvas: 72, ink: PAPER, ground: FOREST };
const ROUNDED: Drawing = { ...TILE, corner: 14 };

const VECTORS: Record<string, string> = {
  'public/icon.svg': svg({ ...ROUNDED, canvas: MARK_SIZE }),
  [`${ANDROID}/mipmap-anydpi/ic_launcher.xml`]: androidVector(TILE, 48),
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: androidVector({ canvas: 116, ink: PAPER }, 108),
  [`${ANDROID}/drawable/ic_splash.xml`]: androidVector({ canvas: 128, ink: '@color/accent' }, 288),
  [`${ANDROID}/drawable/ic_notification.xml`]: androidVector({ canvas: 48, ink: '#ffffff' }, 24),
};

const PICTURES: [file: string, pixels: number, drawing: Drawing][] = [
  ['public/icons/192.png', 192, ROUNDED],
  ['public/icons/512.png', 512, ROUNDED],
  ['public/icons/maskable.png', 512, { ...TILE, canvas: 84 }],
  ['public/icons/apple-touch.png', 180, TILE],
  [`${IOS}/AppIcon.appiconset/icon.png`, 1024, TILE],
  [`${IOS}/Splash.imageset/splash.png`, 2732, { canvas: 400, ink: FOREST, ground: PAPER }],
  [`${IOS}/Splash.imageset/splash-dark.png`, 2732, { canvas: 400, ink: MINT, ground: NIGHT }],
];

await mkdir('public/icons', { recursive: true });
for (const [file, text] of Object.entries(VECTORS)) await writeFile(file, text);

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
for (const [path, pixels, drawing] of PICTURES) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin: 0; display: grid">${svg(drawing)}</body>`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({ path, omitBackground: drawing.corner !== undefined });
}
await browser.close();
