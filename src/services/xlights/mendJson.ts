const STRING_OR_STRAY_COMMA = /"[^"\\]*(?:\\[^][^"\\]*)*(?:"|\\?$)|\[,(?=\{)/g;
const MAYBE_BROKEN = /[\t\n\r]|\[,/;
const RAW_WHITESPACE = /[\t\n\r]/g;

/**
 * Mends the two ways in which xLights breaks JSON, and nothing else: raw tabs and newlines inside
 * strings, and a list that opens with a comma. Strings keep their exact text.
 */
export function mendJson(body: string): string {
  if (!MAYBE_BROKEN.test(body)) return body;
  return body.replace(STRING_OR_STRAY_COMMA, (token) =>
    token === '[,' ? '[' : token.replace(RAW_WHITESPACE, (raw) => JSON.stringify(raw).slice(1, -1)),
  );
}
