import type { ReactElement } from 'react';
import { useSupport } from '@/hooks/useLink';
import { useRoutes } from '@/navigation/routes';
import type { Problem } from '@/services/wiring/checks';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function ProblemNotices({ problems }: { problems: Problem[] }): ReactElement {
  const navigation = useRoutes();
  const canEdit = useSupport() === 'full';
  return (
    <>
      {problems.map(({ message, repairFrom }, index) => (
        <Notice key={index} tone="warn" lines={[message]}>
          {canEdit && repairFrom !== undefined && (
            <Button
              label="Repair"
              icon="build"
              onPress={() => navigation.navigate('ChainRepair', { name: repairFrom })}
            />
          )}
        </Notice>
      ))}
    </>
  );
}
