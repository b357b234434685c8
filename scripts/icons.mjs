// Draws every launcher and launch icon from assets/mark.svg: `npm run icons`.
import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from 'playwright-core';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Zunzun/Images.xcassets';
const GROUND = '#0C2A24';
/** How much of the icon's width the mark's own square takes. */
const MARK_SHARE = 0.92;
/** A launcher shows only the middle 72 dp of an adaptive icon's 108. */
const ADAPTIVE_SHARE = 72 / 108;
/** Android 7 has no adaptive icons, and takes a 48 dp picture per density. */
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCHER_DP = 48;
const LAUNCH_POINTS = 160;

const mark = readFileSync('assets/mark.svg', 'utf8');

/** A square icon has no alpha channel, which the App Store would refuse. */
async function drawIcon(page, path, pixels, shape) {
  const round = shape === 'round';
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { background: ${GROUND}; border-radius: ${round ? '50%' : 0}; }
      svg { width: ${MARK_SHARE * 100}vw; height: ${MARK_SHARE * 100}vw; }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path, omitBackground: round });
}

/** Runs in the page. A vector drawable has only paths, so each pill becomes one. */
function readShapes(elements) {
  return elements.map(element => {
    const [x, y, width, height] = ['x', 'y', 'width', 'height'].map(name =>
      Number(element.getAttribute(name)),
    );
    const radius = height / 2;
    const side = width - height;
    const arc = `a${radius} ${radius} 0 0 1 0`;
    const pill = `M${x + radius} ${y}h${side}${arc} ${height}h${-side}${arc} ${-height}Z`;
    return {
      outline: element.getAttribute('d') ?? pill,
      fill: element.getAttribute('fill'),
      opacity: Number(element.getAttribute('opacity') ?? 1),
    };
  });
}

async function vectorDrawable(page) {
  await page.setContent(mark);
  const shapes = await page.locator('rect, path').evaluateAll(readShapes);
  const scale = (MARK_SHARE * ADAPTIVE_SHARE).toFixed(3);
  const paths = shapes.map(
    ({ outline, fill, opacity }) => `
    <path
      android:fillAlpha="${opacity}"
      android:fillColor="${fill}"
      android:fillType="evenOdd"
      android:pathData="${outline}" />`,
  );
  return `<!-- Written by scripts/icons.mjs from assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="${scale}" android:scaleY="${scale}">${paths.join('')}
  </group>
</vector>
`;
}

const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium', { encoding: 'utf8' }).trim(),
});
const page = await browser.newPage();

writeFileSync(
  `${ANDROID}/drawable/ic_launcher_foreground.xml`,
  await vectorDrawable(page),
);
for (const [density, scale] of Object.entries(DENSITIES)) {
  const path = `${ANDROID}/mipmap-${density}/ic_launcher.png`;
  await drawIcon(page, path, LAUNCHER_DP * scale, 'round');
}
await drawIcon(page, `${IOS}/AppIcon.appiconset/AppIcon.png`, 1024, 'square');
for (const scale of [2, 3]) {
  const path = `${IOS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`;
  await drawIcon(page, path, LAUNCH_POINTS * scale, 'round');
}

await browser.close();
