import Color from 'color';

import type { ColorKey, Tone } from '@/lib/domain/appearance';

/** Each colour as it shows on a light and on a dark page. */
const HUES: Record<ColorKey, readonly [light: string, dark: string]> = {
  slate: ['#526075', '#A8B4C6'],
  red: ['#DC3D43', '#F98080'],
  orange: ['#E0620D', '#FB9A4B'],
  amber: ['#BA7C00', '#F5C342'],
  green: ['#2E9147', '#7FD483'],
  teal: ['#0D9488', '#45D1C5'],
  blue: ['#2573E8', '#74ADFA'],
  violet: ['#8250E6', '#B49BFA'],
  pink: ['#D6338A', '#F78AC0'],
};

const NEUTRALS = {
  light: {
    page: '#F4F6F8',
    card: '#FFFFFF',
    line: '#E2E6EA',
    text: '#1A1D21',
    muted: '#5C6570',
    money: '#15803D',
    danger: '#B42318',
    control: '#2D3748',
  },
  dark: {
    page: '#121418',
    card: '#1C1F24',
    line: '#2E3339',
    text: '#F0F2F5',
    muted: '#9AA3AD',
    money: '#4ADE80',
    danger: '#FDA29B',
    control: '#E2E8F0',
  },
};

/** How a tone moves its colour towards white or black, and how far the page takes it on. */
const TONE_RECIPES: Record<
  Tone,
  { whiten: number; blacken: number; saturate: number; tint: number }
> = {
  pale: { whiten: 0.68, blacken: 0, saturate: 0, tint: 0.03 },
  soft: { whiten: 0.42, blacken: 0, saturate: -0.15, tint: 0.05 },
  standard: { whiten: 0, blacken: 0, saturate: 0, tint: 0 },
  vivid: { whiten: 0, blacken: 0, saturate: 0.9, tint: 0.08 },
  deep: { whiten: 0, blacken: 0.38, saturate: 0.1, tint: 0.06 },
};

const TEXT_CONTRAST = 4.55;
const ENABLED_CONTRAST = 3.2;

/** Moves a colour away from its grounds until text in it is readable on all of them. */
function readableOn(grounds: string[], color: string, contrast = TEXT_CONTRAST): string {
  const away = Color(Color(grounds[0]).luminosity() > 0.18 ? '#000' : '#FFF');
  for (let step = 0; ; step += 0.04) {
    const hex = Color(color).mix(away, Math.min(step, 1)).hex();
    if (step >= 1 || grounds.every((ground) => Color(hex).contrast(Color(ground)) >= contrast))
      return hex;
  }
}

// On a light page a control carries white text, so it is darker than the same colour in a chart.
const themeBaseColor = (colorKey: ColorKey, dark: boolean) =>
  dark ? HUES[colorKey][1] : readableOn(['#FFFFFF'], HUES[colorKey][0]);

export type Palette = ReturnType<typeof createPalette>;

export function createPalette(colorKey: ColorKey, tone: Tone, dark: boolean) {
  const base = dark ? NEUTRALS.dark : NEUTRALS.light;
  const { whiten, blacken, saturate, tint } = TONE_RECIPES[tone];
  const isInk = colorKey === 'slate' && tone === 'standard';
  const hue = Color(isInk ? base.control : themeBaseColor(colorKey, dark)).saturate(saturate);
  const page = Color(base.page).mix(hue, tint).hex();
  // A dark page brightens as it takes on a colour, so its cards and lines have to keep ahead of it.
  const lifted = (color: string) => (dark ? Color(color).mix(hue, tint).hex() : color);
  const [card, line] = [lifted(base.card), lifted(base.line)];
  const toned = hue.mix(Color('#FFF'), whiten).mix(Color('#000'), blacken).hex();
  // A faint grey is how a disabled button looks, so slate has to stand well out from the page.
  const control = colorKey === 'slate' ? readableOn([page], toned, ENABLED_CONTRAST) : toned;
  const subtle = Color(page)
    .mix(hue, dark ? 0.12 : 0.06)
    .hex();
  const grounds = [page, card];

  return {
    dark,
    page,
    card,
    line,
    /** A quiet fill: tracks, keys and pressed rows. */
    subtle,
    text: base.text,
    muted: readableOn([...grounds, subtle], base.muted),
    money: readableOn(grounds, base.money),
    danger: readableOn([...grounds, subtle], base.danger),
    control,
    onControl: readableOn(
      [control],
      Color(control).luminosity() > 0.18 ? NEUTRALS.light.text : '#FFFFFF',
    ),
    /** The theme's colour where it has to be read as text. */
    accent: readableOn([...grounds, subtle], control),
    scrim: 'rgba(0, 0, 0, 0.45)',
  };
}

export const categoryColor = (colorKey: ColorKey, dark: boolean): string =>
  HUES[colorKey][dark ? 1 : 0];

/** The same colour, faint enough to sit behind an icon or text. */
export const translucent = (hex: string): string => `${hex}24`;

/** The share card is white on a deep colour in both modes, as it is seen outside the app. */
export const cardGradient = (colorKey: ColorKey): [string, string] => {
  const top = themeBaseColor(colorKey, false);
  return [top, Color(top).mix(Color(NEUTRALS.dark.page), 0.55).hex()];
};

/** Each colour's second and later uses become lighter and darker shades, so that no two look the same. */
export function distinctShades(colors: string[], dark: boolean): string[] {
  return colors.map((color, index) => {
    const uses = colors.slice(0, index).filter((earlier) => earlier === color).length;
    if (uses === 0) return color;
    const toward = (uses % 2 === 1) === dark ? '#FFF' : '#000';
    const round = Math.ceil(uses / 2);
    return Color(color)
      .mix(Color(toward), 0.48 / round)
      .hex();
  });
}
