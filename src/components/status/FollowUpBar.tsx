import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useEditsState, useFollowUps } from '@/hooks/useEdits';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useRoutes } from '@/navigation/routes';
import { dotted } from '@/utils/text';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Icon } from '../Icon';
import { Text } from '../Text';

const Bar = ({ text, children }: PropsWithChildren<{ text: string }>): ReactElement => (
  <View testID="follow-up" className="w-full items-center border-b-2 border-rule bg-warnSoft">
    <View className="w-full max-w-page gap-1.5 px-3 py-2">
      <View className="flex-row items-center gap-1.5">
        <Icon name="warning" color="warn" size={16} />
        <Text variant="tag" color="warn" className="flex-1">
          {text}
        </Text>
      </View>
      <ButtonRow>{children}</ButtonRow>
    </View>
  </View>
);

/** Stays in view for as long as a change is unfinished, unsaved or not uploaded. */
export function FollowUpBar(): ReactElement | null {
  const navigation = useRoutes();
  const shape = useIsCramped() ? 'slim' : 'regular';
  const isUnfinished = useEditsState(({ unfinished }) => unfinished !== null);
  const isUnsaved = useEditsState((state) => state.isUnsaved);
  const canUndo = useEditsState(({ undoable }) => undoable !== null);
  const waiting = useEditsState(({ needsUpload }) => needsUpload.size);
  const { undo, saveLayout, finish, abandon } = useFollowUps();

  if (isUnfinished) {
    return (
      <Bar text="A change is unfinished">
        <Button shape={shape} label="Dismiss" icon="close" onPress={abandon} />
        <Button shape={shape} label="Finish it" icon="play" kind="primary" onPress={finish} />
      </Bar>
    );
  }
  if (!isUnsaved && waiting === 0) return null;
  const uploads =
    waiting === 1 ? '1 controller needs an upload' : `${waiting} controllers need an upload`;
  return (
    <Bar text={dotted(isUnsaved && 'Layout not saved', waiting > 0 && uploads)}>
      {canUndo && <Button shape={shape} label="Undo" icon="arrow-undo" onPress={undo} />}
      {isUnsaved && (
        <Button shape={shape} label="Save layout" icon="save" kind="primary" onPress={saveLayout} />
      )}
      {waiting > 0 && (
        <Button
          shape={shape}
          label="Uploads"
          icon="cloud-upload"
          kind={isUnsaved ? 'plain' : 'primary'}
          onPress={() => navigation.navigate('Uploads')}
        />
      )}
    </Bar>
  );
}
