import { palettes, solids } from './palette';
import { tones } from './tone';

function channels(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
}

/** The luminance of colours laid over each other, the first at the bottom. */
function luminance(layers) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((under, over) => under.map((value, i) => value + (over[i] - value) * over[3]))
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast of the top layer with those beneath it. */
function contrast(layers) {
  const pair = [luminance(layers), luminance(layers.slice(0, -1))];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

const inks = ['text', 'secondary', 'brand', 'danger', 'warning', 'info', 'link'];
const uses = [
  ...['page', 'surface', 'bar', 'sheet'].flatMap((ground) => inks.map((ink) => [ground, ink])),
  ...Object.values(tones).map(({ soft, ink }) => ['surface', soft, ink]),
  ...['text', 'secondary', 'link', 'warning'].map((ink) => ['ownBubble', ink]),
  ['brandSoft', 'secondary'],
  ['page', 'fill', 'secondary'],
  ['brandFill', 'onBrand'],
  ['dangerFill', 'white'],
  ['toast', 'white'],
];

test.each(['light', 'dark'])('all text in the %s theme has a contrast of 4.5', (scheme) => {
  const faint = uses.filter((names) => contrast(names.map((name) => palettes[scheme][name])) < 4.5);
  expect(faint).toEqual([]);
});

test('white initials have a contrast of 4.5 on every solid', () => {
  expect(Object.values(solids).filter((solid) => contrast([solid, '#FFFFFF']) < 4.5)).toEqual([]);
});
