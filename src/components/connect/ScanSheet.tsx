import type { ReactElement } from 'react';
import { useScan } from '@/hooks/useScan';
import type { FoundDesktop } from '@/types/connection';
import { formatAddress } from '@/utils/address';
import { dotted } from '@/utils/text';
import { Button } from '../Button';
import { LinkRow } from '../LinkRow';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Props {
  onPick: (desktop: FoundDesktop) => void;
  onClose: () => void;
}

export function ScanSheet({ onPick, onClose }: Props): ReactElement {
  const { phase, found, done, total, stop, restart } = useScan();
  return (
    <Sheet title="Find my desktop" icon="search" onClose={onClose}>
      {found.map((desktop) => (
        <LinkRow
          key={formatAddress(desktop)}
          icon="desktop-outline"
          title={desktop.showName ?? desktop.host}
          note={dotted(formatAddress(desktop), `xLights ${desktop.version}`)}
          onPress={() => onPick(desktop)}
        />
      ))}
      {phase === 'noSubnet' ? (
        <Notice
          tone="warn"
          isAlert
          lines={[
            "This phone doesn't say which local network it is on. Join the desktop's Wi-Fi, or enter the address by hand.",
          ]}
        />
      ) : (
        <>
          <Text color="quiet">{`${phase === 'stopped' ? 'Stopped after' : 'Asked'} ${done} of ${total} addresses`}</Text>
          <ProgressBar label="Scan" done={done / (total || 1)} />
        </>
      )}
      {phase === 'finished' && found.length === 0 && (
        <Notice
          tone="warn"
          isAlert
          title="No xLights answered"
          lines={[
            "Check that it is running with its API port on, that the desktop's firewall lets it in, and that this app may use the local network.",
          ]}
        />
      )}
      {phase === 'scanning' ? (
        <Button label="Stop" icon="stop" onPress={stop} />
      ) : (
        <Button label="Scan again" icon="refresh" onPress={restart} />
      )}
    </Sheet>
  );
}
