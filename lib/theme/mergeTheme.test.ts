import mergeTheme from './mergeTheme';

const theme = {
  dark: false,
  colors: { primary: 'red', elevation: { level0: 'a', level1: 'b' } },
  fonts: {},
};

test('overrides reach any depth, and leave the rest and the original as they were', () => {
  const merged = mergeTheme(theme, { colors: { elevation: { level1: 'c' } } });
  expect(merged).toEqual({
    ...theme,
    colors: { primary: 'red', elevation: { level0: 'a', level1: 'c' } },
  });
  expect(theme.colors.elevation.level1).toBe('b');
  expect(merged.fonts).toBe(theme.fonts);
});

test('a theme merged with itself is not copied', () => {
  expect(mergeTheme(theme, theme)).toBe(theme);
});
