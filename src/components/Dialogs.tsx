import { useKeepAwake } from 'expo-keep-awake';
import {
  memo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
} from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { type OpenQuestion, useOpenQuestion } from '@/contexts/ConfirmContext';
import { useSessionIfAny } from '@/contexts/SessionContext';
import { useEditsState } from '@/hooks/useEdits';
import { useLoadProgress } from '@/hooks/useLoadProgress';
import { useUploads } from '@/hooks/useUploads';
import { isUnderWay } from '@/services/session/Uploads';
import type { EditProgress } from '@/types/edit';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ProgressBar } from './ProgressBar';
import { BarText, Text } from './Text';

const DialogBody = ({
  title,
  buttons,
  children,
}: PropsWithChildren<{ title: string; buttons?: ReactNode }>): ReactElement => (
  <>
    <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-3">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {children}
    </ScrollView>
    {buttons && (
      <BarText>
        <ButtonRow>{buttons}</ButtonRow>
      </BarText>
    )}
  </>
);

const QuestionBody = ({ title, lines, action, isRisky, answer }: OpenQuestion): ReactElement => (
  <DialogBody
    title={title}
    buttons={
      <>
        <Button label={action ? 'Cancel' : 'Close'} icon="close" onPress={() => answer(false)} />
        {action && (
          <Button
            label={action}
            icon="checkmark"
            kind={isRisky ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
        )}
      </>
    }
  >
    {lines.map((line, index) => (
      <Text key={index}>{line}</Text>
    ))}
  </DialogBody>
);

function ProgressBody({ text, done }: EditProgress): ReactElement {
  const isSlow = useEditsState((state) => state.isSlow);
  const reading = useLoadProgress(done === 0);
  return (
    <DialogBody title="Working on the desktop">
      <Text aria-live="polite" className="text-center">
        {text}…
      </Text>
      <ProgressBar label="Progress" done={done || (reading.done < 1 ? reading.done : 0)} />
      <Text variant="caption" color={isSlow ? 'warn' : 'quiet'} className="text-center">
        {isSlow
          ? 'xLights is still working. This can take up to two minutes.'
          : "Keep the app open, and don't click in xLights meanwhile."}
      </Text>
    </DialogBody>
  );
}

/** A locked phone drops its connections, which would cut a command short. */
function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** One modal serves questions and progress, since iOS cannot swap two of them at once. */
const Dialog = memo(function Dialog({ progress }: { progress: EditProgress | null }): ReactElement {
  const question = useOpenQuestion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={question !== null || progress !== null}
      onRequestClose={() => question?.answer(false)}
      aria-label={question?.title ?? 'Working on the desktop'}
    >
      <View className="flex-1 items-center justify-center bg-black/60 px-4 py-12">
        <View
          testID="dialog"
          className="max-h-full w-full max-w-dialog gap-4 rounded-dialog border-2 border-outline bg-card p-5 shadow-lg"
        >
          {question ? <QuestionBody {...question} /> : progress && <ProgressBody {...progress} />}
        </View>
      </View>
    </Modal>
  );
});

function SessionDialogs(): ReactElement {
  const progress = useEditsState((state) => state.progress);
  // Drawn between the edit's requests, so that it holds none of them up. It closes at once.
  const drawn = useDeferredValue(progress);
  const isUploading = [...useUploads().values()].some(isUnderWay);
  return (
    <>
      {(progress !== null || isUploading) && <StayAwake />}
      <Dialog progress={progress && drawn} />
    </>
  );
}

export const Dialogs = (): ReactElement =>
  useSessionIfAny() ? <SessionDialogs /> : <Dialog progress={null} />;
