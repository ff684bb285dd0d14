import { fills, hues, onFill, schemes } from './palette';

// Written from WCAG 2.2, apart from the app's contrast tool, so that neither can hide the other's fault.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [dark, light] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const everyFill = [
  ...Object.values(hues).flatMap(({ from, to }) => [from, to]),
  ...Object.values(fills),
];
const pairs = ['text', 'quiet', 'error'].flatMap((role) => [
  ...Object.entries(schemes).flatMap(([name, colours]) =>
    [colours.background, colours.surface].map((ground) => [
      `${name} ${role}`,
      colours[role],
      ground,
    ]),
  ),
  ...everyFill.map((fill) => [`${role} on a fill`, onFill[role], fill]),
]);

test.each(pairs)('%s, %s on %s, has a contrast of 7:1 or better', (_name, text, ground) => {
  expect(contrast(text, ground)).toBeGreaterThanOrEqual(7);
});
