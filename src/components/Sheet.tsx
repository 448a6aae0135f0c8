import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { BarText, Text } from './Text';

const DISMISS_DISTANCE = 80;

interface Props {
  title: string;
  icon: IconName;
  onClose: () => void;
}

/** A bottom sheet, open for as long as it is mounted. Its handle drags it shut. */
export function Sheet({ title, icon, onClose, children }: PropsWithChildren<Props>): ReactElement {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(0);
  const drag = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => drop.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : drop.set(withTiming(0)),
  });
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <GestureHandlerRootView style={{ flex: 1, justifyContent: 'flex-end', alignItems: 'center' }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/60"
        />
        <Animated.View style={[{ maxHeight: '88%', width: '100%', maxWidth: 720 }, dragged]}>
          <View
            className="shrink rounded-t-sheet border-2 border-b-0 border-outline bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} className="pl-4 pr-2 pt-2">
                <View className="h-1 w-10 self-center rounded-full bg-quiet" />
                <View className="flex-row items-center gap-2">
                  <Icon name={icon} color="accent" />
                  <BarText>
                    <Text role="heading" variant="title" className="flex-1">
                      {title}
                    </Text>
                  </BarText>
                  <IconButton label="Close" icon="close" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView contentContainerClassName="gap-3 p-4 pt-2">{children}</ScrollView>
          </View>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}
