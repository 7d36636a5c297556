import { AVATAR_COLORS, darkColors, lightColors } from './colors';

const TEXT_TONES = [
  'text',
  'secondary',
  'muted',
  'accent',
  'success',
  'warning',
  'danger',
  'like',
  'points',
] as const;
const SURFACES = ['backgroundTop', 'backgroundBottom', 'surface', 'solidGlass'] as const;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the colour behind the text of a chip or notice: 14% of `color` over `surface`. */
function blendTint(color: string, surface: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const parseChannel = (hexColor: string) => parseInt(hexColor.slice(offset, offset + 2), 16);
    return Math.round(0.14 * parseChannel(color) + 0.86 * parseChannel(surface));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_themeName, colors) => {
  it.each(TEXT_TONES)('gives %s text a contrast of 4.5 on every surface', (tone) => {
    const contrasts = SURFACES.map((surface) => getContrast(colors[tone], colors[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TEXT_TONES)('gives %s text a contrast of 4.5 on its own tint', (tone) => {
    const contrasts = SURFACES.map((surface) =>
      getContrast(colors[tone], blendTint(colors[tone], colors[surface])),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});

it.each([darkColors.primary, darkColors.heroStart, darkColors.heroEnd, ...AVATAR_COLORS])(
  'gives text on the fill %s a contrast of 4.5',
  (fill) => {
    expect(getContrast(darkColors.onFill, fill)).toBeGreaterThanOrEqual(4.5);
  },
);
