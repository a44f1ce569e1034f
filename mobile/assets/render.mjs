// Redraws the icons from mark.svg: node mobile/assets/render.mjs
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const GREEN = '#058844';
const SIDE = 1024;
const path = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = () => sharp(path('mark.svg'));

await mark().flatten({ background: GREEN }).toFile(path('icon.png'));

await mark()
  .extract({ left: 160, top: 160, width: 704, height: 704 })
  .resize(96)
  .toFile(path('notification-icon.png'));

// Android's launcher masks all but the middle two thirds.
const margin = 160;
await mark()
  .resize(SIDE - 2 * margin)
  .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' })
  .toFile(path('adaptive-icon.png'));

const tile = `<svg width="${SIDE}" height="${SIDE}"><rect width="100%" height="100%" rx="224" fill="${GREEN}"/></svg>`;
const logo = await sharp(Buffer.from(tile))
  .composite([{ input: path('mark.svg') }])
  .toBuffer();
await sharp(logo).resize(384).png({ palette: true }).toFile(path('logo.png'));
await sharp(logo).resize(48).toFile(path('favicon.png'));
