import { readShow } from '@/services/operations/readShow';
import { absoluteStart, channelCount, controllerOf, pixelCount } from '@/services/wiring/channels';
import { type Port, portsOf } from '@/services/wiring/ports';
import type { DesktopClient } from '@/services/xlights/DesktopClient';
import type { Model, Show } from '@/types/show';
import { unique } from '@/utils/collections';

function portRecord({ controllerName, kind, number, protocols, models }: Port): object {
  const [remote = null, otherRemote] = unique(models.map(({ smartRemote }) => smartRemote));
  return {
    controllerName,
    kind,
    number,
    protocol: protocols[0] ?? null,
    smartRemote: otherRemote === undefined ? remote : null,
    models: models.map(({ modelName, position, startChannel, listed, smartRemote, string }) => ({
      modelName,
      position,
      startChannel,
      channels: listed?.channels ?? null,
      smartRemote,
      ...(string !== null && { string }),
      ...(!listed && { leftOut: true }),
    })),
  };
}

function modelRecord(whole: Show, model: Model): object {
  const { name, type, startChannel, layoutGroup, stringType, wiring, extra } = model;
  return {
    name,
    type,
    startChannel,
    absoluteStart: absoluteStart(whole, name),
    channelCount: channelCount(whole, name),
    layoutGroup,
    stringType,
    pixelCount: pixelCount(whole, name),
    controllerName: controllerOf(whole, model),
    port: wiring.port,
    chainAfter: wiring.chainAfter ?? (wiring.port === null ? null : ''),
    protocol: wiring.protocol,
    smartRemote: wiring.smartRemote,
    extra: { ...extra, ...(wiring.dmxChannel !== null && { channel: String(wiring.dmxChannel) }) },
  };
}

export async function show(client: DesktopClient): Promise<string> {
  const whole = await readShow(client);
  for (const what of whole.unreadable) console.error(`Couldn't read ${what}.`);
  const record = {
    controllers: whole.controllers.map((controller) => ({
      ...controller,
      ports: portsOf(whole, controller).map(portRecord),
    })),
    models: [...whole.models.values()].map((model) => modelRecord(whole, model)),
    groups: [...whole.groups.values()],
  };
  return JSON.stringify(record, null, 2);
}
