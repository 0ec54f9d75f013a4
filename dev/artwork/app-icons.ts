import sharp from 'sharp';

const ICON_SIZE_PX = 1024;
const GRADIENT =
  '<linearGradient id="teal" x2="1" y2="1"><stop stop-color="#0B7470"/><stop offset="1" stop-color="#0A4F56"/></linearGradient>';
const MARK =
  '<circle cx="48" cy="28" r="10" fill="#F4C247"/><path d="M46 78C29 76 19 62 19 42c17 1 27 14 27 36z" fill="#FFF"/><path d="M50 78c17-2 27-16 27-36-17 1-27 14-27 36z" fill="#8FE3D4"/>';

/** SVG fragments on a 96 × 96 canvas, by file name. */
export const APP_ICONS = {
  icon: `<rect width="96" height="96" fill="url(#teal)"/>${MARK}`,
  // Android masks the outer third of an adaptive icon.
  'adaptive-icon': `<g transform="translate(17 17) scale(.646)">${MARK}</g>`,
  'splash-icon': `<rect width="96" height="96" rx="48" fill="url(#teal)"/><g transform="translate(7 7) scale(.854)">${MARK}</g>`,
};

export function renderAppIcon(fragment: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">${GRADIENT}${fragment}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
