import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { FollowUpBar } from './status/FollowUpBar';
import { BarText, Text } from './Text';

const ICONS: Record<string, [rest: IconName, selected: IconName]> = {
  Controllers: ['hardware-chip-outline', 'hardware-chip'],
  Models: ['bulb-outline', 'bulb'],
  Settings: ['settings-outline', 'settings'],
};

/** VoiceOver does not announce the tab role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  target: string;
  name: string;
  isSelected: boolean;
}

/** The bar is drawn again at every step inside a tab. */
const Tab = memo(function Tab({ target, name, isSelected, navigation }: TabProps): ReactElement {
  const color = isSelected ? 'accent' : 'quiet';
  const open = (): void => {
    const { defaultPrevented } = navigation.emit({
      type: 'tabPress',
      target,
      canPreventDefault: true,
    });
    if (!isSelected && !defaultPrevented) navigation.navigate(name);
  };
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      onPress={open}
      className="min-h-14 flex-1 items-center justify-center py-1 active:opacity-70"
    >
      <Icon name={ICONS[name]?.[Number(isSelected)] ?? 'ellipse'} color={color} size={22} />
      <Text variant="tag" color={color}>
        {name}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const padding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <BarText>
      <View
        role="navigation"
        className="items-center border-t-2 border-outline bg-card"
        style={padding}
      >
        <FollowUpBar />
        <View role="tablist" className="w-full max-w-page flex-row">
          {state.routes.map(({ key, name }, index) => (
            <Tab
              key={key}
              target={key}
              name={name}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </BarText>
  );
}
