import { z } from 'zod';
import type { MappedEntry, MappedPort, PortKind, PortMap } from '@/types/show';
import { itemName } from '@/utils/failure';
import { parseReply } from './parseReply';

const entryReply = z.object({
  name: z.string().min(1),
  startchannel: z.int(),
  channels: z.int().min(0),
  pixels: z.int().optional(),
  universe: z.int().default(-1),
  universestartchannel: z.int().default(-1),
  smartremote: z.coerce.number().int().min(65).max(90).optional(),
});

const portsReply = z.array(
  z.object({ port: z.int().min(0).max(1024), models: z.array(entryReply).default([]) }),
);

const portMapReply = z.object({
  pixelports: portsReply,
  serialports: portsReply,
  ledpanelmatrixports: portsReply.default([]),
  virtualmatrixports: portsReply.default([]),
});

const toEntry = (reply: z.infer<typeof entryReply>): MappedEntry => ({
  label: reply.name,
  startChannel: reply.startchannel,
  channels: reply.channels,
  pixels: reply.pixels ?? null,
  universe: reply.universe < 0 ? null : reply.universe,
  universeChannel: reply.universestartchannel < 0 ? null : reply.universestartchannel,
  smartRemote: reply.smartremote ? String.fromCharCode(reply.smartremote) : null,
});

const toPorts = (kind: PortKind, ports: z.infer<typeof portsReply>): MappedPort[] =>
  ports
    .filter(({ models }) => models.length > 0)
    .map(({ port, models }) => ({ kind, number: port, entries: models.map(toEntry) }));

export function parsePortMap(body: string, controller: string): PortMap {
  const reply = parseReply(portMapReply, body, itemName('portMap', controller));
  return [
    ...toPorts('pixel', reply.pixelports),
    ...toPorts('serial', reply.serialports),
    ...toPorts('panel', reply.ledpanelmatrixports),
    ...toPorts('virtualMatrix', reply.virtualmatrixports),
  ];
}
