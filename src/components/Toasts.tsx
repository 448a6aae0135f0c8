import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Tone } from '@/hooks/toast';
import { Notice } from './Notice';
import { BarText } from './Text';

const CONFIG: ToastConfig = {
  notice: ({ text1, props, isVisible }: ToastConfigParams<{ tone: Tone }>) =>
    isVisible && (
      <View testID="toast" className="w-full max-w-page px-3">
        <BarText>
          <Notice tone={props.tone} title={text1} isAlert />
        </BarText>
      </View>
    ),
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
