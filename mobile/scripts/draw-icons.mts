// Draws the app icon for iOS, Android and the browser from one outline.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const INK = '#1D1F23';
const SAND = '#EEE6DF';
const STROKE = 2.8;
/** On Android's 108-unit canvas, of which launchers show the middle 72. */
const HANGER =
  'M48.5,41.5 a5.5,5.5 0 1 1 8.3,4.73 c-1.7,1 -2.8,2.1 -2.8,4.07 v1.2 ' +
  'l21.3,13.2 a2.6,2.6 0 0 1 -1.37,4.8 h-39.86 a2.6,2.6 0 0 1 -1.37,-4.8 l21.3,-13.2';

const at = (file: string) => path.join(import.meta.dirname, '..', file);

function svg(cornerRadius: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${INK}"/>
  <path d="${HANGER}" fill="none" stroke="${SAND}" stroke-width="${STROKE}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
`;
}

const vectorDrawable = `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/draw-icons.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="${HANGER}"
        android:strokeColor="${SAND}"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="${STROKE}" />
</vector>
`;

/** The canvas is 72 units wide, so its density in dots an inch is its width in pixels. */
const raster = (cornerRadius: number, pixels: number) =>
  sharp(Buffer.from(svg(cornerRadius)), { density: pixels });

const catalog = at('ios/Lookbook/Images.xcassets');
await writeFile(at('web/icon.svg'), svg(16));
await writeFile(at('android/app/src/main/res/drawable/hanger.xml'), vectorDrawable);
// iOS rounds the icon itself, and the App Store refuses one with an alpha channel.
await raster(0, 1024).removeAlpha().toFile(`${catalog}/AppIcon.appiconset/icon.png`);
await raster(16, 288).toFile(`${catalog}/LaunchIcon.imageset/icon.png`);
