import { darkColors, lightColors, type Tone } from '../../../src/design-system/tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the WCAG relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getLowestContrast(foreground: string, backgrounds: string[]): number {
  const ratios = backgrounds.map(background => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  const { text, fill } = colors;
  const surfaces = [colors.background, colors.card, colors.muted];
  const fills = Object.values(fill);
  const blueSurfaces = [colors.royal, colors.navy, colors.ownMessage, colors.pendingMessage];
  const tones = Object.keys(fill) as Tone[];
  const cases: [string, string, string[]][] = [
    ['primary', text.primary, [...surfaces, ...fills]],
    ['secondary', text.secondary, [...surfaces, ...fills]],
    ['tertiary', text.tertiary, surfaces],
    ['action', text.action, surfaces],
    ['onAction', text.onAction, [colors.action]],
    ['onHero', text.onHero, [...blueSurfaces, colors.solidDanger, colors.solidSuccess]],
    ['onHeroMuted', text.onHeroMuted, blueSurfaces],
    ['gold', text.gold, [colors.royal, colors.navy]],
    ['onGold', text.onGold, [colors.gold]],
    ...tones.map((tone): [string, string, string[]] => [
      tone,
      text[tone],
      [...surfaces, fill[tone]],
    ]),
  ];

  it.each(cases)(
    'gives %s text a contrast of 4.5 on its backgrounds',
    (_name, color, backgrounds) => {
      expect(getLowestContrast(color, backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
