import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useNetwork } from '@/contexts/NetworkContext';
import { useSettings } from '@/contexts/SettingsContext';
import { diagnose, type Diagnosis } from '@/services/device/diagnose';
import { testAddress } from '@/services/xlights/scan';
import type { Address } from '@/types/connection';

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
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: (address: Address) => testAddress(address, timeoutSeconds * 1000),
  });
  return {
    isTesting: isPending,
    version: data ?? null,
    problem: error && diagnose({ error, isUp: false, network, platform: Platform.OS }),
    test: mutate,
    reset,
  };
}
