import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';
import type { ScrollView } from 'react-native';
import { useRoutes } from '@/navigation/routes';
import type { Account } from '@/services/operations/describeOutcome';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Page } from '../Scroller';

interface Props {
  title: string;
  account?: Account | null;
  canSave?: boolean;
  onSave?: () => void;
}

/** The frame of a change: why the last save stopped, the form, then Cancel and Save. */
export function EditScreen({
  title,
  account,
  canSave = false,
  onSave,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const navigation = useRoutes();
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (account) page.current?.scrollTo({ y: 0 });
  }, [account]);
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button label="Cancel" icon="close" onPress={navigation.goBack} />
          <Button
            label="Save"
            icon="checkmark"
            kind="primary"
            disabled={!canSave}
            onPress={() => onSave?.()}
          />
        </ButtonRow>
      }
    >
      <Page ref={page}>
        {account && <Notice tone="warn" isAlert {...account} />}
        {children}
      </Page>
    </Screen>
  );
}
