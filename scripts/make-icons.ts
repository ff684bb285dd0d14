import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { hues, ink, paper, schemes, type Hue } from '../constants/palette';

// The drawing is an E of tiles: a spine and three arms, on a 100-unit square.
const tiles: { x: number; y: number; width: number; height: number; hue: Hue }[] = [
  { x: 4, y: 3, width: 26, height: 90, hue: hues.yellow },
  { x: 38, y: 3, width: 54, height: 24, hue: hues.blue },
  { x: 38, y: 36, width: 24, height: 24, hue: hues.pink },
  { x: 38, y: 69, width: 54, height: 24, hue: hues.green },
];
const dot = { x: 70, y: 37, width: 22, height: 22, hue: hues.violet };
const shadowOffset = 4;

type Style = { outline: string } | { silhouette: string };

function drawing(style: Style): string {
  return [...tiles, dot]
    .map((tile, index) => {
      const { x, y, width, height, hue } = tile;
      const shape = `x="${x}" y="${y}" width="${width}" height="${height}" rx="${tile === dot ? width / 2 : 4}"`;
      if ('silhouette' in style)
        return `<rect ${shape} transform="translate(2 2)" fill="${style.silhouette}"/>`;
      return `
        <linearGradient id="g${index}" x2="1" y2="1"><stop stop-color="${hue.from}"/><stop offset="1" stop-color="${hue.to}"/></linearGradient>
        <rect ${shape} transform="translate(${shadowOffset} ${shadowOffset})" fill="${hue.shadow}" stroke="${hue.shadow}" stroke-width="2"/>
        <rect ${shape} fill="url(#g${index})" stroke="${style.outline}" stroke-width="3.5"/>`;
    })
    .join('');
}

/** `share` is how much of the image's side the drawing takes. */
function write(
  path: string,
  pixels: number,
  share: number,
  style: Style,
  background?: string,
): void {
  const side = 100 / share;
  const start = (100 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${start} ${start} ${side} ${side}">${drawing(style)}</svg>`;
  const image = new Resvg(svg, {
    background,
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  });
  writeFileSync(`${path}.png`, image.render().asPng());
}

mkdirSync('assets/images', { recursive: true });
write('assets/images/icon', 1024, 0.7, { outline: ink }, paper);
// Android may crop an adaptive icon or a splash image to the circle in its middle two thirds.
write('assets/images/adaptive-foreground', 1024, 0.44, { outline: ink });
write('assets/images/adaptive-monochrome', 1024, 0.44, { silhouette: ink });
write('assets/images/splash', 600, 0.64, { outline: schemes.light.outline });
write('assets/images/splash-dark', 600, 0.64, { outline: schemes.dark.outline });
write('assets/images/notification', 96, 0.9, { silhouette: paper });
write('assets/images/favicon', 96, 1, { outline: ink });
write('public/icon-192', 192, 0.7, { outline: ink }, paper);
// A launcher may crop the website's large icon to the circle in its middle four fifths.
write('public/icon-512', 512, 0.56, { outline: ink }, paper);
