export const PORT_KINDS = ['pixel', 'serial', 'panel', 'virtualMatrix'] as const;
export type PortKind = (typeof PORT_KINDS)[number];

export interface Capabilities {
  pixelPorts: number;
  serialPorts: number;
  panels: boolean;
  virtualMatrix: boolean;
  smartRemotes: number;
  /** Every protocol that xLights can set on this controller. */
  protocols: string[];
}

export interface Controller {
  name: string;
  description: string;
  ip: string;
  vendor: string;
  model: string;
  variant: string | null;
  protocol: string;
  type: string;
  id: number | null;
  active: boolean;
  autoLayout: boolean;
  managed: boolean;
  isPlayer: boolean;
  /** Both ends are 0 for a controller without channels. */
  startChannel: number;
  endChannel: number;
  capabilities: Capabilities | null;
}

export interface ControllerList {
  controllers: Controller[];
  unreadable: { name: string; ip: string | null }[];
}

export interface MappedEntry {
  /** A model's name, or `Name-str-N` for one of its strings. */
  label: string;
  startChannel: number;
  channels: number;
  pixels: number | null;
  universe: number | null;
  universeChannel: number | null;
  smartRemote: string | null;
}

export interface MappedPort {
  kind: PortKind;
  number: number;
  entries: MappedEntry[];
}

/** The ports in use, as xLights would upload them. */
export type PortMap = MappedPort[];

/** Everything about a model that a move can change. */
export interface Wiring {
  /** Null for an unassigned model and for one with a hand-set start channel. */
  controllerName: string | null;
  handSetChannel: string | null;
  port: number | null;
  protocol: string | null;
  smartRemote: string | null;
  /** How many remotes a multi-string model spreads over, and whether port by port. */
  cascadeRemotes: number;
  cascadeOnPort: boolean;
  dmxChannel: number | null;
  /** Null at the beginning of a chain. */
  chainAfter: string | null;
}

export type WiringField = keyof Wiring;

export interface Model {
  name: string;
  type: string | null;
  /** As typed: `123`, `!Controller:1`, `>Model:1` and so on. */
  startChannel: string | null;
  layoutGroup: string | null;
  stringType: string | null;
  /** How many pixel ports it takes. */
  strings: number;
  transparency: number;
  isShadow: boolean;
  wiring: Wiring;
  extra: Record<string, string>;
}

export interface ModelGroup {
  name: string;
  members: string[];
  layoutGroup: string | null;
}

export interface DesktopStatus {
  version: string;
  /** Null where the desktop does not say which show is open. */
  folder: string | null;
}

/** What takes one request each. */
export const ITEM_KINDS = ['portMap', 'model', 'group'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** What has been read of a show so far. Never changed in place. */
export interface Show {
  folder: string | null;
  controllers: readonly Controller[];
  modelNames: readonly string[];
  groupNames: readonly string[];
  portMaps: ReadonlyMap<string, PortMap>;
  models: ReadonlyMap<string, Model>;
  groups: ReadonlyMap<string, ModelGroup>;
  /** What the desktop sent in a form that could not be read, such as `model Arch 1`. */
  unreadable: readonly string[];
}
