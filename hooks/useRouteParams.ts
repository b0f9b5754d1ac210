import { useLocalSearchParams } from 'expo-router';

/** Route parameters, without any that a link repeats. */
export function useRouteParams<Name extends string>(): Partial<Record<Name, string>> {
  const entries = Object.entries(useLocalSearchParams());
  return Object.fromEntries(entries.filter(([, value]) => typeof value === 'string')) as Partial<
    Record<Name, string>
  >;
}
