import { useLocalSearchParams } from 'expo-router';

// The router decodes `%20` twice, drops `index`, and a URL resolves `..`.
const PLAIN = /^(?!index$)[a-z0-9][a-z0-9-]*$/i;

export const escapeParam = (value: string): string =>
  PLAIN.test(value)
    ? value
    : `~${value.replace(/[^]/g, (unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'))}`;

const unescapeParam = (value: string): string =>
  /^~([0-9a-f]{4})+$/.test(value)
    ? value.slice(1).replace(/.{4}/g, (code) => String.fromCharCode(parseInt(code, 16)))
    : value;

/** Route parameters, without any that a link repeats. */
export function useRouteParams<Name extends string>(): Partial<Record<Name, string>> {
  const entries = Object.entries(useLocalSearchParams()).flatMap(([name, value]) =>
    typeof value === 'string' ? [[name, unescapeParam(value)]] : [],
  );
  return Object.fromEntries(entries);
}
