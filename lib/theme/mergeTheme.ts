const isGroup = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Stands in for the merge that Paper's themes use (`metro.config.js`). That one copies the whole
 * theme for every button and list row, which hand their children the theme they already have.
 */
export default function mergeTheme(theme: unknown, overrides: unknown): unknown {
  if (theme === overrides || !isGroup(theme) || !isGroup(overrides)) return overrides;
  const merged = Object.entries(overrides).map(([key, value]) => [
    key,
    mergeTheme(theme[key], value),
  ]);
  return { ...theme, ...Object.fromEntries(merged) };
}
