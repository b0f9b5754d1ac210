import { storedRows } from './samples';

/** Options for a browser context that opens with this data already stored. */
export async function storageStateFor(origin, data) {
  const rows = data ? await storedRows(data) : [];
  return {
    cookies: [],
    origins: [{ origin, localStorage: [...rows].map(([name, value]) => ({ name, value })) }],
  };
}
