import { z } from 'zod';
import type { Capabilities, Controller, ControllerList } from '@/types/show';
import { parseReply } from './parseReply';
import { settableProtocols } from './protocolIndex';

const text = z.string().default('');
const portCount = z.int().min(0).max(1024);

const capabilitiesReply = z.object({
  pixelports: portCount,
  serialports: portCount,
  supportspanels: z.boolean().default(false),
  supportsvirtualmatrix: z.boolean().default(false),
  smartremotecount: z.int().min(0).max(26).default(0),
  pixelprotocols: z.array(z.string()).default([]),
  serialprotocols: z.array(z.string()).default([]),
});

const controllerReply = z.object({
  name: z.string().min(1),
  desc: text,
  type: text,
  vendor: text,
  model: text,
  variant: text,
  protocol: text,
  ip: text,
  id: z.int().default(-1),
  startchannel: z.int(),
  channels: z.int().min(0),
  managed: z.boolean().default(false),
  autolayout: z.boolean(),
  active: z.boolean(),
  controllercap: z
    .union([capabilitiesReply, z.strictObject({}).transform(() => null)])
    .default(null),
});
type ControllerReply = z.infer<typeof controllerReply>;

const named = z.object({ name: z.string().min(1) });
const addressed = z.object({ ip: z.string() });
const selectable = z.array(named.extend({ autolayout: z.boolean() }));

/** The advertised protocols in the desktop's order, with the names that it does not know. */
function advertised({ type, protocol, controllercap: cap }: ControllerReply): string[] {
  if (type === 'Serial') return [protocol];
  if (!cap) return [];
  return [
    ...cap.pixelprotocols,
    ...cap.serialprotocols,
    ...(cap.supportsvirtualmatrix ? ['Virtual Matrix'] : []),
    ...(cap.supportspanels ? ['LED Panel Matrix'] : []),
  ];
}

function toCapabilities(reply: ControllerReply): Capabilities | null {
  const cap = reply.controllercap;
  if (!cap) return null;
  return {
    pixelPorts: cap.pixelports,
    serialPorts: cap.serialports,
    panels: cap.supportspanels,
    virtualMatrix: cap.supportsvirtualmatrix,
    smartRemotes: cap.smartremotecount,
    protocols: settableProtocols(advertised(reply)),
  };
}

function toController(reply: ControllerReply): Controller {
  const hasChannels = reply.channels > 0;
  return {
    name: reply.name,
    description: reply.desc,
    ip: reply.ip,
    vendor: reply.vendor,
    model: reply.model,
    variant: reply.variant || null,
    protocol: reply.protocol,
    type: reply.type,
    id: reply.id < 0 ? null : reply.id,
    active: reply.active,
    autoLayout: reply.autolayout,
    managed: reply.managed,
    isPlayer: reply.protocol === 'Player Only',
    startChannel: hasChannels ? reply.startchannel : 0,
    endChannel: hasChannels ? reply.startchannel + reply.channels - 1 : 0,
    capabilities: toCapabilities(reply),
  };
}

export function parseControllers(body: string): ControllerList {
  const list: ControllerList = { controllers: [], unreadable: [] };
  parseReply(z.array(z.unknown()), body, 'the controllers').forEach((item, index) => {
    const reply = controllerReply.safeParse(item);
    if (reply.success) list.controllers.push(toController(reply.data));
    else {
      list.unreadable.push({
        name: `controller ${named.safeParse(item).data?.name ?? index + 1}`,
        ip: addressed.safeParse(item).data?.ip ?? null,
      });
    }
  });
  return list;
}

/** The auto-layout controllers in order. Odd ones count too, or every later index would be off. */
export function parseAutoLayoutNames(body: string): string[] {
  return parseReply(selectable, body, 'the controllers')
    .filter((controller) => controller.autolayout)
    .map((controller) => controller.name);
}
