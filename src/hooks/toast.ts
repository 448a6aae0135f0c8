import Toast from 'react-native-toast-message';
import { messageOf } from '@/utils/failure';

export type Tone = 'good' | 'warn' | 'bad' | 'accent';

export function toast(tone: Tone, text: string): void {
  Toast.show({
    type: 'notice',
    text1: text,
    props: { tone },
    visibilityTime: tone === 'good' ? 4000 : 7000,
  });
}

export const toastFailure =
  (action: string) =>
  (error: unknown): void =>
    toast('bad', `Couldn't ${action}. ${messageOf(error)}`);
