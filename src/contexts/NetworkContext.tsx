import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useOnReturn } from '@/hooks/useOnReturn';
import type { Network } from '@/services/device/diagnose';
import { recheckNetwork, watchNetwork } from '@/services/device/network';

const NetworkContext = createContext<Network>('local');

export function NetworkProvider({ children }: PropsWithChildren): ReactElement {
  const [network, setNetwork] = useState<Network>('local');
  useEffect(() => watchNetwork(setNetwork), []);
  useOnReturn(recheckNetwork);
  return <NetworkContext value={network}>{children}</NetworkContext>;
}

export const useNetwork = (): Network => useContext(NetworkContext);
