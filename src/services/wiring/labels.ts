import type { PortRef } from '@/types/edit';
import type { Controller, PortKind } from '@/types/show';
import { dotted } from '@/utils/text';

export const PORT_KIND_NAMES: Record<PortKind, string> = {
  pixel: 'Pixel',
  serial: 'Serial',
  panel: 'LED panel',
  virtualMatrix: 'Virtual matrix',
};

const PORT_PREFIXES: Record<PortKind, string> = {
  pixel: '',
  serial: 'serial ',
  panel: 'LED panel ',
  virtualMatrix: 'virtual matrix ',
};

export const portKey = ({ kind, number }: PortRef): string => `${kind}:${number}`;

export const samePort = (a: PortRef | null, b: PortRef | null): boolean =>
  a?.kind === b?.kind && a?.number === b?.number;

/** For use inside a sentence: `port 3`, `serial port 1`. */
export const portName = ({ kind, number }: PortRef): string =>
  `${PORT_PREFIXES[kind]}port ${number}`;

export const portTitle = ({ kind, number }: PortRef): string =>
  `${PORT_KIND_NAMES[kind]} port ${number}`;

interface Strand {
  string: number | null;
  stringCount: number;
  smartRemote: string | null;
}

/** `string 2 of 4 · remote A`, or as much of it as applies. */
export const stringAndRemote = ({ string, stringCount, smartRemote }: Strand): string =>
  dotted(
    string !== null && `string ${string} of ${stringCount}`,
    smartRemote && `remote ${smartRemote}`,
  );

/** Some models repeat their vendor, as in WLED WLED. */
export const hardwareName = ({ vendor, model }: Controller): string =>
  (model.startsWith(vendor) ? model : `${vendor} ${model}`.trim()) || 'No vendor';

export const channelRange = ({ startChannel, endChannel }: Controller): string | null =>
  endChannel > 0 ? `${startChannel}–${endChannel}` : null;

export const placeName = (controller: string | null, port: PortRef | null): string =>
  controller === null && port === null
    ? 'Unassigned'
    : dotted(controller, port ? portName(port) : 'no port');
