import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CableLink, Socket } from '@/components/Cable';
import { Card } from '@/components/Card';
import { EditScreen } from '@/components/edit/EditScreen';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { usePlanSaving } from '@/hooks/usePlanSaving';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useVisit } from '@/hooks/useVisit';
import type { ScreenProps } from '@/navigation/routes';
import { visitEdit } from '@/services/session/visits';
import { portTitle } from '@/services/wiring/labels';
import { planRepair, suggestedOrder } from '@/services/wiring/planRepair';
import type { Show } from '@/types/show';

export function ChainRepairScreen({ route }: ScreenProps<'ChainRepair'>): ReactElement {
  const { name } = route.params;
  const snapshot = useSnapshot();
  useVisit(visitEdit, name);
  const { show } = snapshot;
  const [order, setOrder] = useState(() => suggestedOrder(show, name));
  const planFor = useCallback((whole: Show) => planRepair(whole, name, order), [name, order]);
  const { account, canSave, save } = usePlanSaving({
    snapshot,
    picks: order,
    planFor,
    subject: null,
  });
  const [port] = planFor(show)?.ports ?? [];
  const shift = (model: string, to: number): void => {
    const others = order.filter((each) => each !== model);
    setOrder([...others.slice(0, to), model, ...others.slice(to)]);
  };

  return (
    <EditScreen title="Repair the chain" account={account} canSave={canSave} onSave={save}>
      {port ? (
        <>
          <Text>
            Put the models in the order that they hang on the cable, starting at the controller.
          </Text>
          <Card testID="repair-order">
            <View>
              <Socket
                number={port.number}
                title={portTitle(port)}
                note={port.controllerName}
                isUsed
              />
              {order.map((model, index) => (
                <CableLink key={model} position={index + 1} isLast={index === order.length - 1}>
                  <Text variant="heading" className="flex-1 py-1">
                    {model}
                  </Text>
                  <IconButton
                    label={`Put ${model} earlier`}
                    icon="arrow-up"
                    disabled={index === 0}
                    onPress={() => shift(model, index - 1)}
                  />
                  <IconButton
                    label={`Put ${model} later`}
                    icon="arrow-down"
                    disabled={index === order.length - 1}
                    onPress={() => shift(model, index + 1)}
                  />
                </CableLink>
              ))}
            </View>
          </Card>
        </>
      ) : (
        <Notice tone="warn" lines={['This chain has other models than when you opened it.']}>
          <Button
            label="Start again"
            icon="refresh"
            onPress={() => setOrder(suggestedOrder(show, name))}
          />
        </Notice>
      )}
    </EditScreen>
  );
}
