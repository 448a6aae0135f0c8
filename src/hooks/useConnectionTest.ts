import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useNetwork } from '@/contexts/NetworkContext';
import { useSettings } from '@/contexts/SettingsContext';
import { diagnose, type Diagnosis } from '@/services/device/diagnose';
import { testAddress } from '@/services/xlights/scan';
import type { Address } from '@/types/connection';
import { useOnReturn } from './useOnReturn';

interface ConnectionTest {
  isTesting: boolean;
  version: string | null;
  problem: Diagnosis | null;
  test: (address: Address) => void;
  reset: () => void;
}

export function useConnectionTest(): ConnectionTest {
  const { timeoutSeconds } = useSettings();
  const network = useNetwork();
  const { data, error, isPending, mutate, reset, variables } = useMutation({
    mutationFn: (address: Address) => testAddress(address, timeoutSeconds * 1000),
  });
  const problem = error && diagnose({ error, isUp: false, network, platform: Platform.OS });
  useOnReturn(() => problem?.kind === 'denied' && variables && mutate(variables));
  return {
    isTesting: isPending,
    version: data ?? null,
    problem,
    test: mutate,
    reset,
  };
}
