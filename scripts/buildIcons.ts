/** Renders the logo to assets/images. Run with `npm run build:icons`. */
import { chromium } from '@playwright/test';
import path from 'node:path';
import which from 'which';

import { colors } from '@/app/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE = 1024;

// The geometry must equal that of app/components/Logo.tsx.
const LOGO_WIDTH = 84;
const LOGO_HEIGHT = 80;
const SPAN_RECTS = `
  <rect x="0" y="14" width="56" height="12" rx="6" />
  <rect x="14" y="34" width="56" height="12" rx="6" />
  <rect x="28" y="54" width="56" height="12" rx="6" />`;
const OVERLAP_RECT = '<rect x="34" y="0" width="16" height="80" rx="5" />';

const COLOR_LOGO = `<g fill="${colors.span}">${SPAN_RECTS}</g><g fill="${colors.amber}">${OVERLAP_RECT}</g>`;
/** Android tints a themed icon by its alpha channel, so opacity replaces the two colors. */
const MONOCHROME_LOGO = `<g fill="#FFFFFF"><g opacity="0.5">${SPAN_RECTS}</g>${OVERLAP_RECT}</g>`;

interface IconImage {
  fileName: string;
  logo: string;
  /** Pixels per logo unit. */
  scale: number;
  isTransparent: boolean;
}

// An adaptive icon is safe from launcher masks inside a circle of 66/108 of its width.
const IMAGES: IconImage[] = [
  { fileName: 'icon.png', logo: COLOR_LOGO, scale: 8, isTransparent: false },
  { fileName: 'adaptive-icon.png', logo: COLOR_LOGO, scale: 5, isTransparent: true },
  { fileName: 'monochrome-icon.png', logo: MONOCHROME_LOGO, scale: 5, isTransparent: true },
  { fileName: 'splash-icon.png', logo: COLOR_LOGO, scale: 12, isTransparent: true },
];

function buildHtml({ logo, scale, isTransparent }: IconImage): string {
  const size = IMAGE_SIZE / scale;
  const viewBox = [(LOGO_WIDTH - size) / 2, (LOGO_HEIGHT - size) / 2, size, size].join(' ');
  return `
    <body style="margin: 0; background: ${isTransparent ? 'transparent' : colors.background}">
      <svg viewBox="${viewBox}" style="display: block">${logo}</svg>
    </body>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-background-networking'],
  });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(buildHtml(image));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, image.fileName),
      omitBackground: image.isTransparent,
    });
  }
  await browser.close();
}

void buildIcons();
