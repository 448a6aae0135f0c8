export type Attributes = Record<string, string>;

export const UNASSIGNED = 'No Controller';

export interface Capabilities {
  pixelPorts: number;
  serialPorts: number;
  panels: boolean;
  virtualMatrix: boolean;
  remoteTypes: string[];
  pixelProtocols: string[];
  serialProtocols: string[];
}

export interface Universes {
  first: number;
  /** Absent where all of a controller's channels travel as one block, as with DDP. */
  size?: number;
}

export interface Controller {
  name: string;
  type: string;
  vendor: string;
  protocol: string;
  ip: string;
  autoLayout: boolean;
  /** Whether it grows and shrinks with its models. */
  resizes: boolean;
  /** Absolute, from 1. A player has 0. */
  start: number;
  channels: number;
  universes: Universes;
  capabilities?: Capabilities;
}

export interface Span {
  /** From the model's first channel. */
  offset: number;
  channels: number;
}

export interface Size {
  channels: number;
  channelsPerNode: number;
  /** One for each pixel port that the model takes. */
  strings: Span[];
}

interface Remote {
  /** 0 for none, 1 for A. */
  number: number;
  /** How many remotes the model's strings spread over. */
  spread: number;
  /** Whether strings go to the next remote before they go to the next port. */
  spreadsFirst: boolean;
  type: string;
}

export interface Model {
  name: string;
  /** Everything recorded. The fields below supersede their attributes. */
  attributes: Attributes;
  connection: Attributes;
  size: Size;
  description: string;
  /** Empty for a hand-set start channel. */
  controller: string;
  startChannel: string;
  /** `>Name`, or empty at the beginning of a chain. */
  link: string;
  port: number;
  protocol: string;
  dmxChannel: number;
  remote: Remote;
  /** Where `startChannel` points, absolute and from 1. */
  start: number;
}

export interface Group {
  name: string;
  attributes: Attributes;
  members: string[];
}

export interface Show {
  controllers: Controller[];
  /** In byte order of their names, which settles every tie in xLights. */
  models: Map<string, Model>;
  groups: Map<string, Group>;
}

export const endOf = (model: Model): number => model.start + model.size.channels - 1;

export const byBytes = (a: string, b: string): number =>
  Buffer.compare(Buffer.from(a), Buffer.from(b));

export function indexByName<T extends { name: string }>(items: T[]): Map<string, T> {
  const sorted = [...items].sort((a, b) => byBytes(a.name, b.name));
  return new Map(sorted.map((item) => [item.name, item]));
}

/** Reads `>Name`, a bare `Name` or `Beginning`. */
export function toLink(text = ''): string {
  const previous = text === 'Beginning' ? '' : text.replace(/^>/, '');
  return previous && `>${previous}`;
}

/** Text that does not begin with a number counts as 0. */
export const toInteger = (text: string | undefined): number => parseInt(text ?? '', 10) || 0;
