import { jsonrepair } from 'jsonrepair';

// Damaged text is cut where each row or item starts, so that a fault costs only its own piece.
// A repair only proposes values: one is kept if the stored text holds it whole, end included.

const STRING = String.raw`"(?:[^"\\]|\\.)*"`;
const FLAT = new RegExp(String.raw`^[[{](?:[^[\]{}"]|${STRING})*[\]}]`);
const SCALAR = String.raw`${STRING}|[\w.-]+`;
const ROW_START = new RegExp(String.raw`\[${STRING},\d+,\d+,\d+,`, 'g');
const OBJECT_START = /\{"\w+":/g;

export function parseOrNull(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return null;
  }
}

function pieces(text: string, start: RegExp): { source: string; value: unknown }[] {
  const starts = [...text.matchAll(start)].map(({ index }) => index);
  return starts.map((at, index) => {
    const source = text.slice(at, starts[index + 1]);
    const json = FLAT.exec(source)?.[0] ?? source;
    try {
      return { source, value: parseOrNull(json) ?? JSON.parse(jsonrepair(json)) };
    } catch {
      return { source, value: null };
    }
  });
}

/** A page's rows that are whole. */
export const readRows = (text: string): unknown[] =>
  pieces(text, ROW_START).flatMap(({ source, value }) =>
    source.startsWith(JSON.stringify(value).slice(0, -1)) ? [value] : [],
  );

/** Each object that holds no other, with the fields that are whole. */
export const readObjects = (text: string): Record<string, unknown>[] =>
  pieces(text, OBJECT_START).map(({ source, value }) =>
    Object.fromEntries(
      Object.entries(Object(value)).filter(([key, field]) =>
        [',', '}'].some((end) => source.includes(`"${key}":${JSON.stringify(field)}${end}`)),
      ),
    ),
  );

/** The value of a key that the text has once, if it is whole. An array or object must be flat. */
export function readField(text: string, key: string): unknown {
  const [, rest] = text.split(`"${key}":`, 2);
  const json =
    FLAT.exec(rest ?? '')?.[0] ?? new RegExp(`^(?:${SCALAR})(?=[,}])`).exec(rest ?? '')?.[0];
  return parseOrNull(json) ?? undefined;
}
