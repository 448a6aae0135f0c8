export type StartChannel = { channel: number } & (
  | { kind: 'absolute' }
  | { kind: 'controller' | 'afterModel' | 'withModel'; name: string }
  | { kind: 'universe'; ip: string | null; universe: number }
);

const NAMED_KINDS = { '!': 'controller', '>': 'afterModel', '@': 'withModel' } as const;

/** Reads `123`, `!Controller:1`, `>Model:1`, `@Model:1`, `#universe:1` and `#ip:universe:1`. */
export function parseStartChannel(typed: string): StartChannel | null {
  const text = typed.trim();
  if (/^\d{1,9}$/.test(text)) return { kind: 'absolute', channel: Number(text) };
  const [, sign, target = '', digits] = /^([!>@#])([^]+):\s*(\d{1,9})$/.exec(text) ?? [];
  const channel = Number(digits);
  if (sign === '!' || sign === '>' || sign === '@') {
    return { kind: NAMED_KINDS[sign], name: target.trim(), channel };
  }
  const [, ip = null, universe] = /^(?:([^:]+):)?(\d{1,9})$/.exec(target.trim()) ?? [];
  return universe === undefined
    ? null
    : { kind: 'universe', ip, universe: Number(universe), channel };
}
