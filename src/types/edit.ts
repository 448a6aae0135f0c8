import type { Model, PortKind, Show, Wiring, WiringField } from './show';

export interface PortRef {
  kind: PortKind;
  number: number;
}

/** The draft of a move. The port and the protocol are null until picked. */
export interface ModelEdit {
  modelName: string;
  controllerName: string | null;
  port: PortRef | null;
  /** Null for the beginning. */
  chainAfter: string | null;
  protocol: string | null;
  smartRemote: string | null;
  /** As typed. */
  dmxChannel: string;
}

export interface Change {
  model: string;
  from: Wiring;
  to: Wiring;
}

export interface Plan {
  /** In the past tense, such as `Moved Arch 2 to Garage port 3`. */
  summary: string;
  /** In an order that never closes a loop, forwards or backwards. */
  changes: Change[];
  /** The other models on the ports involved, as they must stay. */
  bystanders: ReadonlyMap<string, Wiring>;
  ports: (PortRef & { controllerName: string })[];
  /** Models that the port map must list afterwards. Null when a fault is being put back. */
  mustBeListed: string[] | null;
  /** What would be lost for good, as a sentence; null when the plan can be undone. */
  loss: string | null;
}

export interface Difference {
  model: string;
  field: WiringField;
  actual: Wiring;
  wanted: Wiring;
}

export interface SentProof {
  model: string;
  value: number;
  original: number;
  /** Says what every other model's transparency was. */
  show: Show;
}

/** The changes of transparency that claims have made and not yet seen undone. */
export interface Proofs {
  sent: SentProof | null;
  /** Each marked model's own transparency. */
  marked: Map<string, number>;
}

/** What an edit that stopped part-way needs in order to go on. */
export interface Unfinished {
  plan: Plan;
  before: Show;
  proofs: Proofs;
}

export interface EditProgress {
  text: string;
  /** From 0 to 1. */
  done: number;
}

export interface EditReport {
  applied: string[];
  /** Sent, but not read back. */
  unconfirmed: string[];
  remaining: string[];
}

export type EditOutcome =
  | { kind: 'done'; plan: Plan; before: Show; after: Show }
  /** The desktop's wiring is no longer what the plan was made for. Nothing was written. */
  | { kind: 'outdated'; after: Show }
  /** Refused or ignored by the desktop, and put back. */
  | { kind: 'outOfReach'; model: Model; after: Show }
  | { kind: 'notApplied'; differences: string[]; after: Show }
  /** Nothing was written. */
  | { kind: 'failed'; error: unknown }
  /** Stopped part-way. `error` is null when the desktop answered but would not put it back. */
  | {
      kind: 'unfinished';
      error: unknown;
      differences: string[];
      report: EditReport;
      unfinished: Unfinished;
    };
