import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONTS } from '@/constants/theme';
import { usePalette } from './usePalette';

export interface MenuChoice {
  label: string;
  onPick: () => void;
  isDestructive?: boolean;
}

/** The platform's action sheet, in the app's colours where it is drawn by the app. */
export function useMenu(): (title: string, choices: MenuChoice[]) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { bottom } = useSafeAreaInsets();
  const palette = usePalette();
  return (title, choices) =>
    showActionSheetWithOptions(
      {
        title,
        options: [...choices.map(({ label }) => label), 'Cancel'],
        cancelButtonIndex: choices.length,
        destructiveButtonIndex: choices.flatMap(({ isDestructive }, index) =>
          isDestructive ? index : [],
        ),
        destructiveColor: palette.bad,
        containerStyle: {
          backgroundColor: palette.card,
          paddingBottom: bottom,
          borderTopWidth: 2,
          borderColor: palette.outline,
        },
        textStyle: { color: palette.ink, fontFamily: FONTS.title },
        titleTextStyle: { color: palette.quiet, fontFamily: FONTS.body },
      },
      (index) => choices[index ?? -1]?.onPick(),
    );
}
