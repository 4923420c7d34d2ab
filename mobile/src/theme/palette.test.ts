import { dark, light, TONES, type ColorName } from './palette';

function luminance(hex: string): number {
  const channel = (at: number) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const USES: { inks: ColorName[]; fills: ColorName[]; least: number }[] = [
  {
    inks: ['text', 'supporting', 'faint', 'accent', 'danger'],
    fills: ['page', 'card', 'inset', 'raised', 'chatPage', 'replyBubble'],
    least: 4.5,
  },
  { inks: ['text', 'supporting'], fills: ['ownBubble', 'tint'], least: 4.5 },
  { inks: ['onNavy', 'onNavySoft'], fills: ['navy', 'gradientStart', 'gradientEnd'], least: 4.5 },
  { inks: ['onAction', 'onAccent'], fills: ['action', 'accent'], least: 4.5 },
  ...Object.values(TONES).map(({ ink, fill }) => ({ inks: [ink], fills: [fill], least: 4.5 })),
  { inks: ['event', 'reminder', 'shared', 'fieldOutline'], fills: ['card', 'inset'], least: 3 },
];

test.each(Object.entries({ light, dark }))('the %s palette meets WCAG contrast', (_name, palette) => {
  const tooFaint = USES.flatMap(({ inks, fills, least }) =>
    inks.flatMap((ink) =>
      fills
        .filter((fill) => contrast(palette[ink], palette[fill]) < least)
        .map((fill) => `${ink} on ${fill}`),
    ),
  );
  expect(tooFaint).toEqual([]);
});
