import type { z } from 'zod';
import { DesktopError } from '@/utils/failure';
import { mendJson } from './mendJson';

export function parseReply<T>(schema: z.ZodType<T>, body: string, what: string): T {
  try {
    return schema.parse(JSON.parse(mendJson(body)));
  } catch {
    throw new DesktopError({ kind: 'unreadable', what });
  }
}
