import { MAX_MODELS, MAX_REPLY_MEGABYTES } from '@/constants/limits';
import type { Failure } from '@/types/connection';
import type { ItemKind } from '@/types/show';
import { formatAddress } from './address';
import { describeOldVersion } from './version';

/** For use inside a sentence: `model Arch 1`. */
export const itemName = (kind: ItemKind, name: string): string =>
  `${kind === 'portMap' ? 'the ports of' : kind} ${name}`;

function describeFailure(failure: Failure): string {
  switch (failure.kind) {
    case 'unreachable':
      return `Can't reach the desktop at ${formatAddress(failure.address)}. Check it's running, the HTTP interface is on, and you're on the same network.`;
    case 'http':
      return `The desktop answered ${failure.status}: ${failure.body}`;
    case 'notXLights':
      return `Something answers at ${formatAddress(failure.address)}, but it isn't xLights${failure.answer && ` (${failure.answer})`}. Check the address and the port.`;
    case 'unreadable':
      return `Couldn't read ${failure.what}: the desktop's reply is not in the expected form.`;
    case 'missing':
      return `${failure.name} is no longer in the show. It was renamed or deleted on the desktop.`;
    case 'replyTooLarge':
      return `The desktop's reply is over ${MAX_REPLY_MEGABYTES} MB, which is more than this app reads.`;
    case 'showTooLarge':
      return `This show has ${failure.models} models. This app opens shows of up to ${MAX_MODELS}.`;
    case 'tooOld':
      return describeOldVersion(failure.version);
    case 'showChanged':
      return 'The desktop has opened another show.';
  }
}

/** The only error that talking to the desktop throws. Its message is fit to show. */
export class DesktopError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(describeFailure(failure));
    this.failure = failure;
  }
}

export const failureOf = (error: unknown): Failure | null =>
  error instanceof DesktopError ? error.failure : null;

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** True when one item is at fault and the rest of the show can still be read. */
export function concernsOneItem(error: unknown): boolean {
  const kind = failureOf(error)?.kind;
  return kind === 'unreadable' || kind === 'missing' || kind === 'replyTooLarge';
}
