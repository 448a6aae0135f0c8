export interface Address {
  host: string;
  port: number;
}

export interface ConnectionProfile extends Address {
  id: string;
  label: string;
  isActive: boolean;
  lastConnectedAt: string | null;
  desktopVersion: string | null;
}

export interface Subnet {
  address: string;
  mask: string;
}

export interface FoundDesktop extends Address {
  version: string;
  showName: string | null;
}

export type Failure =
  /** `saysOffline` is how iOS words a denied local network. */
  | { kind: 'unreachable'; address: Address; timedOut: boolean; saysOffline: boolean }
  | { kind: 'http'; status: number; body: string }
  | { kind: 'notXLights'; address: Address; answer: string }
  | { kind: 'unreadable'; what: string }
  | { kind: 'missing'; name: string }
  | { kind: 'replyTooLarge' }
  | { kind: 'showTooLarge'; models: number }
  | { kind: 'tooOld'; version: string }
  | { kind: 'showChanged' };
