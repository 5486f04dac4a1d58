const surrogates = /[\ud800-\udfff]/g;

/**
 * User text is stored as JSON with its surrogates escaped, because the drivers cut a string at NUL and
 * replace half an emoji.
 */
export const toJson = (value: unknown): string =>
  JSON.stringify(value).replace(surrogates, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`);

/** Undefined for anything that is not JSON. */
export function fromJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}

/** Text that is no longer JSON is shown as it stands. */
export function textFromJson(json: string): string {
  const text = fromJson(json);
  return typeof text === 'string' ? text : json;
}

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** For text that is only matched, never read back: every driver then binds the same bytes. */
export const toMatchable = (text: string): string =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g, (found) =>
    found.length === 2 ? found : '\ufffd',
  );
