/** Quotes text as xLights does: tabs and newlines stay raw, which is not valid JSON. */
export const quote = (text: string): string => `"${text.replace(/["\\]/g, '\\$&')}"`;

/** Takes values that are already JSON text or numbers, and leaves out undefined ones. */
export function object(fields: Record<string, string | number | undefined>): string {
  const present = Object.entries(fields).filter(([, value]) => value !== undefined);
  return `{${present.map(([key, value]) => `"${key}":${value}`).join(',')}}`;
}

export const array = (items: string[]): string => `[${items.join(',')}]`;
