import { z } from 'zod';

const text = z.string().catch('');
const count = z.number().catch(0);
const flag = z.boolean().catch(false);
const names = z.array(z.string()).catch([]);

const controllerSchema = z.object({
  name: text,
  type: text,
  vendor: text,
  protocol: text,
  ip: text,
  id: count,
  startchannel: count,
  channels: count,
  autolayout: flag,
  controllercap: z
    .object({
      pixelports: z.number(),
      serialports: count,
      supportspanels: flag,
      supportsvirtualmatrix: flag,
      smartremotetypes: names,
      pixelprotocols: names,
      serialprotocols: names,
    })
    .optional()
    .catch(undefined),
});

const entrySchema = z.object({
  name: z.string(),
  startchannel: z.number(),
  channels: z.number(),
  universe: count,
  universestartchannel: count,
});

const portMapSchema = z.record(
  z.string(),
  z.array(z.object({ port: z.number(), models: z.array(entrySchema) })),
);

const modelSchema = z
  .object({ ControllerConnection: z.record(z.string(), text).catch({}) })
  .catchall(text);

export type RecordedController = z.infer<typeof controllerSchema>;
export type RecordedEntry = z.infer<typeof entrySchema> & { port: number };
export interface RecordedModel {
  attributes: Record<string, string>;
  connection: Record<string, string>;
}

export const parseNames = (body?: string): string[] => parse(names, body) ?? [];

export const parseControllers = (body?: string): RecordedController[] =>
  parse(z.array(controllerSchema), body) ?? [];

export function parseEntries(body?: string): RecordedEntry[] {
  const ports = Object.values(parse(portMapSchema, body) ?? {}).flat();
  return ports.flatMap(({ port, models }) => models.map((entry) => ({ ...entry, port })));
}

export function parseModel(body?: string): RecordedModel | undefined {
  const parsed = parse(modelSchema, body);
  if (!parsed) return undefined;
  const { ControllerConnection: connection, ...attributes } = parsed;
  return { attributes, connection };
}

/** A reply that makes no sense is left out of the simulation, and still served as recorded. */
function parse<T>(schema: z.ZodType<T>, body = ''): T | undefined {
  for (const prepare of [String, makeValid]) {
    try {
      return schema.parse(JSON.parse(prepare(body)));
    } catch {
      continue;
    }
  }
  return undefined;
}

function makeValid(body: string): string {
  return body
    .replace(/ports": \[,/g, 'ports": [')
    .replace(/[^ -\uffff]/g, (control) => JSON.stringify(control).slice(1, -1));
}
