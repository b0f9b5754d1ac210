import Color from 'color';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { COLOR_KEYS, TONES } from '@/lib/domain/appearance';

import { cardGradient, categoryColor, createPalette, distinctShades } from './palette';
import { createPaperTheme } from './paperTheme';

const contrast = (a, b) => Color(a).contrast(Color(b));

const TEXT_ON_GROUNDS = {
  text: ['page', 'card', 'subtle'],
  muted: ['page', 'card', 'subtle'],
  accent: ['page', 'card', 'subtle'],
  danger: ['page', 'card'],
  money: ['page', 'card'],
  onControl: ['control'],
  page: ['danger'],
  card: ['text', 'money'],
};

describe.each([false, true])('dark: %s', (dark) => {
  const themes = COLOR_KEYS.flatMap((color) =>
    TONES.map((tone) => ({ color, tone, palette: createPalette(color, tone, dark) })),
  );

  test('there are 45 themes, all different', () => {
    expect(new Set(themes.map(({ palette }) => palette.control + palette.page)).size).toBe(45);
  });

  test('all text in every theme has a contrast of 4.5', () => {
    const faults = themes.flatMap(({ color, tone, palette }) =>
      Object.entries(TEXT_ON_GROUNDS).flatMap(([role, grounds]) =>
        grounds
          .filter((ground) => contrast(palette[role], palette[ground]) < 4.5)
          .map((ground) => `${color} ${tone}: ${role} on ${ground}`),
      ),
    );
    expect(faults).toEqual([]);
  });

  test.each(COLOR_KEYS)('%s stands out on a card, and carries white on a share card', (color) => {
    expect(contrast(categoryColor(color, dark), themes[0].palette.card)).toBeGreaterThanOrEqual(3);
    for (const stop of cardGradient(color))
      expect(contrast(stop, '#FFF')).toBeGreaterThanOrEqual(4.5);
  });

  test('in every theme cards stand out from the page, and no slate button looks disabled', () => {
    expect(
      themes.filter(
        ({ palette }) =>
          Color(palette.card).luminosity() <= Color(palette.page).luminosity() ||
          contrast(palette.card, palette.page) < 1.07,
      ),
    ).toEqual([]);
    expect(
      themes.filter(
        ({ color, palette }) => color === 'slate' && contrast(palette.control, palette.page) < 3,
      ),
    ).toEqual([]);
  });

  test('categories of one colour get different shades', () => {
    const shades = distinctShades(Array(3).fill(categoryColor('green', dark)), dark);
    expect(
      Math.min(...shades.map((shade, index) => contrast(shade, shades[(index + 1) % 3]))),
    ).toBeGreaterThan(1.2);
  });

  test('every Material role is mapped', () => {
    const stock = dark ? MD3DarkTheme : MD3LightTheme;
    expect(Object.keys(createPaperTheme(themes[0].palette).colors).sort()).toEqual(
      Object.keys(stock.colors).sort(),
    );
  });
});

test('the default theme is the design’s', () => {
  expect(createPalette('slate', 'standard', false)).toMatchObject({
    page: '#F4F6F8',
    control: '#2D3748',
    money: '#15803D',
    muted: '#5C6570',
  });
  expect(createPalette('slate', 'standard', true)).toMatchObject({
    page: '#121418',
    control: '#E2E8F0',
    money: '#4ADE80',
    muted: '#9AA3AD',
  });
});
