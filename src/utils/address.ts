import { z } from 'zod';
import { MAX_LABEL_LENGTH, TIMEOUT_SECONDS } from '@/constants/limits';
import type { Address } from '@/types/connection';
import { parseWholeNumber } from './text';

export type ParsedHost = { host: string; port: number | null } | { error: string };

const PORT_ERROR = 'The port must be a whole number from 1 to 65535.';
const HOST_LABEL = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;

export const formatAddress = ({ host, port }: Address): string => `${host}:${port}`;

function parsePort(text: string): number | null {
  const port = parseWholeNumber(text);
  return port !== null && port >= 1 && port <= 65535 ? port : null;
}

function parseIpv4(text: string): { host: string } | { error: string } {
  const parts = text.split('.');
  if (parts.includes('')) return { error: 'A number is missing between two dots.' };
  if (parts.length !== 4) {
    return { error: `An IP address has four numbers, like 192.168.1.5. This has ${parts.length}.` };
  }
  const tooLarge = parts.find((part) => Number(part) > 255);
  if (tooLarge) return { error: `Each number of an IP address is 255 at most, not ${tooLarge}.` };
  // Leading zeros go, because a URL would read 010 as octal.
  return { host: parts.map(Number).join('.') };
}

function parseName(text: string): { host: string } | { error: string } {
  if (/^[\d.]+$/.test(text)) return parseIpv4(text);
  if (/^[\d.,\s]+$/.test(text)) {
    const typed = text.includes(',') ? 'commas' : 'spaces';
    return { error: `Put dots between the numbers, not ${typed}, like 192.168.1.5.` };
  }
  const stray = /[^a-z0-9._-]/u.exec(text)?.[0];
  if (stray) return { error: `A host name can't contain ${/\s/.test(stray) ? 'spaces' : stray}.` };
  const labels = text.split('.');
  const numbers = labels.filter((label) => /^\d+$/.test(label));
  if (
    /^(\d+|0x[\da-f]*)$/.test(labels.at(-1) ?? '') ||
    (labels.length === 4 && numbers.length === 3)
  ) {
    return { error: 'An IP address has only digits and dots, like 192.168.1.5.' };
  }
  if (text.length > 253 || !labels.every((label) => HOST_LABEL.test(label))) {
    return { error: 'Enter an IPv4 address or a host name, like 192.168.1.5 or pc.local.' };
  }
  return { host: text };
}

/** Reads an address as people type or paste it, with or without `http://`, a port and a path. */
export function parseHost(typed: string): ParsedHost {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.:]) ?/g, '$1')
    .trim();
  const scheme = /^([a-z]+):\/\//.exec(text)?.[1];
  if (scheme && scheme !== 'http') {
    return { error: `xLights answers plain http only. Remove ${scheme}:// from the address.` };
  }
  const [authority = ''] = text.replace(/^(http:\/\/|\\\\) ?/, '').split(/[/?#]/);
  const [name = '', portText, ...rest] = authority.trim().split(':');
  if (rest.length > 0) return { error: 'Use the IPv4 address, like 192.168.1.5, not an IPv6 one.' };
  if (name === '') return { error: "Enter the desktop's IP address or host name." };
  const port = portText ? parsePort(portText) : null;
  if (portText && port === null) return { error: PORT_ERROR };
  const parsed = parseName(name.replace(/(.)\.$/, '$1'));
  return 'error' in parsed ? parsed : { host: parsed.host, port };
}

function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export const connectionForm = z
  .object({
    host: z.string().transform((typed, context) => {
      const parsed = parseHost(typed);
      return 'error' in parsed ? refuse(context, parsed.error) : parsed;
    }),
    port: z.string().transform((typed, context) => parsePort(typed) ?? refuse(context, PORT_ERROR)),
    label: z
      .string()
      .trim()
      .refine(
        (label) => [...label].length <= MAX_LABEL_LENGTH,
        `The label can have ${MAX_LABEL_LENGTH} characters at most.`,
      ),
  })
  .transform(({ host, port, label }) => ({
    host: host.host,
    port: host.port ?? port,
    label: label || host.host.slice(0, MAX_LABEL_LENGTH),
  }));

export type ConnectionFields = z.input<typeof connectionForm>;
export type ConnectionDetails = z.output<typeof connectionForm>;

export const timeoutSeconds = z.int().min(TIMEOUT_SECONDS.min).max(TIMEOUT_SECONDS.max);
