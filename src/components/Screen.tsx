import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Refresh } from '@/hooks/useVisit';
import { IconButton } from './IconButton';
import { LinkBanner } from './status/LinkBanner';
import { BarText, Text } from './Text';

const LONG_TITLE = 32;

interface Props {
  /** A heading, or a control that stands in for one. */
  title?: string | ReactElement;
  onBack?: () => void;
  refresh?: Refresh;
  /** Controls that stay under the header. */
  toolbar?: ReactNode;
  /** The main actions, within the thumb's reach. */
  footer?: ReactNode;
  showsLink?: boolean;
}

export function Screen({
  title,
  onBack,
  refresh,
  toolbar,
  footer,
  showsLink = true,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  // A browser keeps other tabs in the page, where the keyboard would still reach them.
  const hiding = useIsFocused() ? '' : 'web:invisible';
  const padding = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabs ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className={`flex-1 items-center bg-page ${hiding}`} style={padding}>
        <View className="w-full max-w-page flex-1">
          <BarText>
            {title !== undefined && (
              <View
                className={`min-h-14 flex-row items-center gap-1 py-1 pr-2 ${onBack ? 'pl-1' : 'pl-3'}`}
              >
                {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
                {typeof title === 'string' ? (
                  <Text
                    role="heading"
                    variant={title.length > LONG_TITLE ? 'label' : 'title'}
                    className="flex-1"
                  >
                    {title}
                  </Text>
                ) : (
                  title
                )}
                {refresh && (
                  <IconButton
                    label="Refresh"
                    icon="refresh"
                    disabled={refresh.isRefreshing}
                    onPress={refresh.refresh}
                  />
                )}
              </View>
            )}
            {showsLink && <LinkBanner />}
            {toolbar ? <View className="gap-2 px-3 pb-2 pt-1">{toolbar}</View> : null}
          </BarText>
          <View className="flex-1">{children}</View>
          {footer ? (
            <BarText>
              <View className="gap-2 border-t-2 border-rule px-3 py-2">{footer}</View>
            </BarText>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
