import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const ICON_SIZE_PX = 1024;
const FAVICON_SIZE_PX = 64;
/** Fits the artwork's corners in Android's safe zone, a circle of 66 dp on a 108 dp canvas. */
const ADAPTIVE_PADDING_PX = 180;

// The stylesheets select the elements of app-icon.svg.
const SPLASH_STYLESHEET = '#background { rx: 230px; ry: 230px }';
const FOREGROUND_STYLESHEET = '#background { display: none }';
/** Draws the scroll in white and cuts the letter, the dashes and the rolls' outlines out of it. */
const MONOCHROME_MASK_STYLESHEET = `
  #background { fill: black }
  #foreground path { fill: white }
  #foreground path[stroke] { fill: black; stroke: black }
  #foreground rect { fill: white; stroke: black; stroke-width: 16 }
`;

function renderAdaptiveLayer(svgPath: string, stylesheet: string): Sharp {
  return sharp(svgPath, { svg: { stylesheet } })
    .resize(ICON_SIZE_PX - 2 * ADAPTIVE_PADDING_PX)
    .extend({
      top: ADAPTIVE_PADDING_PX,
      right: ADAPTIVE_PADDING_PX,
      bottom: ADAPTIVE_PADDING_PX,
      left: ADAPTIVE_PADDING_PX,
      background: 'transparent',
    });
}

/** Android tints a themed icon and reads only its alpha channel. */
async function renderMonochromeLayer(svgPath: string): Promise<Sharp> {
  const alphaChannel = await renderAdaptiveLayer(svgPath, MONOCHROME_MASK_STYLESHEET)
    .extractChannel('red')
    .png()
    .toBuffer();
  return sharp({
    create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 3, background: 'black' },
  }).joinChannel(alphaChannel);
}

/** Renders the launcher icons, the splash image and the favicon from the SVG at `svgPath`. */
export async function generateAppIcons(svgPath: string, outputDirectory: string): Promise<void> {
  const imagesByFileName = {
    // App Store Connect rejects an icon that has an alpha channel.
    'icon.png': sharp(svgPath).resize(ICON_SIZE_PX).removeAlpha(),
    'adaptive-foreground.png': renderAdaptiveLayer(svgPath, FOREGROUND_STYLESHEET),
    'adaptive-monochrome.png': await renderMonochromeLayer(svgPath),
    'splash.png': sharp(svgPath, { svg: { stylesheet: SPLASH_STYLESHEET } }).resize(ICON_SIZE_PX),
    'favicon.png': sharp(svgPath).resize(FAVICON_SIZE_PX),
  };
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    Object.entries(imagesByFileName).map(([fileName, image]) =>
      image.toFile(path.join(outputDirectory, fileName)),
    ),
  );
}
