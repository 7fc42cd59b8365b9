import { PALETTES } from '@/constants/palette';
import { ERA_IDS } from '@/lib/corpus/types';

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'panel'];
const CONTAINERS = ['primaryContainer', 'secondaryContainer', 'errorContainer', 'rewardContainer'];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: [...NEUTRAL_BACKGROUNDS, ...CONTAINERS],
  textMuted: [...NEUTRAL_BACKGROUNDS, ...CONTAINERS, 'border'],
  primary: ['background', 'surface', 'primaryContainer'],
  secondary: [...NEUTRAL_BACKGROUNDS, 'secondaryContainer'],
  error: [...NEUTRAL_BACKGROUNDS, 'errorContainer'],
  rewardText: [...NEUTRAL_BACKGROUNDS, 'rewardContainer'],
  onPrimary: ['primary', 'secondary', 'error'],
  onReward: ['reward'],
};

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_themeName, palette) => {
  const tokenPairs = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [
      `${text} on ${background}`,
      palette[text],
      palette[background],
    ]),
  );
  const eraPairs = ERA_IDS.flatMap((eraId) => {
    const { foreground, container } = palette.eras[eraId];
    return [
      [`${eraId} on its container`, foreground, container],
      [`textMuted on ${eraId}`, palette.textMuted, container],
      ...NEUTRAL_BACKGROUNDS.map((background) => [
        `${eraId} on ${background}`,
        foreground,
        palette[background],
      ]),
    ];
  });

  test.each([...tokenPairs, ...eraPairs])(
    'gives %s a contrast of at least 4.5',
    (_name, text, background) => {
      expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
