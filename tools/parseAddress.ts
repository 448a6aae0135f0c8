import type { Address } from '@/types/connection';
import { connectionForm } from '@/utils/address';

/** Reads --host and --port by the rules of the Connect screen. */
export function parseAddress(host: string, port: string): Address {
  const form = connectionForm.safeParse({ host, port, label: '' });
  if (!form.success) throw new Error(form.error.issues.map(({ message }) => message).join('\n'));
  return { host: form.data.host, port: form.data.port };
}
