import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Subnet } from '@/types/connection';
import type { Network } from './diagnose';

// Left on, NetInfo pings a public server to see whether there is internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const servingHost = (): string | null => null;

/** Wi-Fi's own address, which Android reports even while it routes over mobile data. */
export async function localSubnet(): Promise<Subnet | null> {
  const { details } = await NetInfo.fetch('wifi');
  if (!details || !('subnet' in details)) return null;
  const { ipAddress: address, subnet: mask } = details;
  return typeof address === 'string' && typeof mask === 'string' && address !== '0.0.0.0'
    ? { address, mask }
    : null;
}

async function classify({ type }: NetInfoState): Promise<Network> {
  if (type === 'none') return (await localSubnet()) ? 'local' : 'none';
  if (type === 'cellular') return (await localSubnet()) ? 'mobileDataBesideWifi' : 'none';
  return 'local';
}

/** Android sends no event for joining a Wi-Fi that it does not route over. */
export const recheckNetwork = (): void => void NetInfo.refresh();

export function watchNetwork(onChange: (network: Network) => void): () => void {
  return NetInfo.addEventListener((state) => {
    void classify(state).then(onChange, () => onChange('local'));
  });
}
