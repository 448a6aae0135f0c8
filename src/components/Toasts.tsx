import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Tone } from '@/hooks/toast';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { BarText, Text } from './Text';
import { TONES } from './tones';

/** Solid, so that it stands apart from any notice that it covers. */
function Message({ tone, text }: { tone: Tone; text?: string }): ReactElement {
  useAnnouncement(text);
  const { icon, solid } = TONES[tone];
  return (
    <View testID="toast" className="w-full max-w-page px-5">
      <View
        role="alert"
        aria-live="polite"
        className={`flex-row gap-2 rounded-card border-2 border-outline p-3 shadow-lg ${solid}`}
      >
        <Icon name={icon} color="page" />
        <BarText>
          <Text variant="label" color="page" className="flex-1">
            {text}
          </Text>
        </BarText>
      </View>
    </View>
  );
}

const CONFIG: ToastConfig = {
  notice: ({ text1, props, isVisible }: ToastConfigParams<{ tone: Tone }>) =>
    isVisible && <Message tone={props.tone} text={text1} />,
};

/** A slide is driven by JavaScript, which is busy just then with the screen behind the message. */
const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** Under the header, and open to taps, so that Back is never covered. */
export function Toasts(): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Toast
        config={CONFIG}
        animationConfig={AT_ONCE}
        topOffset={useSafeAreaInsets().top + 60}
        swipeable={false}
      />
    </View>
  );
}
