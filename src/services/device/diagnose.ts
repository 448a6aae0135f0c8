import { failureOf, messageOf } from '@/utils/failure';

export type Network = 'local' | 'none' | 'mobileDataBesideWifi';

export interface Diagnosis {
  kind: 'offline' | 'denied' | 'mobileData' | 'unreachable' | 'refused';
  message: string;
}

interface Evidence {
  error: unknown;
  /** Whether the desktop has answered since the network last changed. */
  isUp: boolean;
  network: Network;
  platform: string;
}

/**
 * What is wrong with the link, or null. A desktop that answers outranks what the phone says of its
 * network: Wi-Fi without internet and the phone's own hotspot both work.
 */
export function diagnose({ error, isUp, network, platform }: Evidence): Diagnosis | null {
  const failure = failureOf(error);
  if (error && failure?.kind !== 'unreachable')
    return { kind: 'refused', message: messageOf(error) };
  if (network === 'none' && (error || !isUp)) {
    return { kind: 'offline', message: "You're offline. Join the Wi-Fi that the desktop is on." };
  }
  if (failure?.kind !== 'unreachable') return null;
  if (platform === 'ios' && failure.saysOffline && !failure.timedOut) {
    return {
      kind: 'denied',
      message:
        "This app isn't allowed to use the local network, so it can't reach the desktop. Turn on Local Network for it in the system settings.",
    };
  }
  if (platform === 'android' && network === 'mobileDataBesideWifi') {
    return {
      kind: 'mobileData',
      message: `${messageOf(error)} This Wi-Fi has no internet, so Android is using mobile data instead. Turn mobile data off, or choose to stay connected to the Wi-Fi.`,
    };
  }
  return { kind: 'unreachable', message: messageOf(error) };
}
