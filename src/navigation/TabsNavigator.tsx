import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/TabBar';
import { ControllerListScreen } from '@/screens/ControllerListScreen';
import { ControllerScreen } from '@/screens/ControllerScreen';
import { GroupScreen } from '@/screens/GroupScreen';
import { ModelListScreen } from '@/screens/ModelListScreen';
import { ModelScreen } from '@/screens/ModelScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import type { Routes } from './routes';
import { screenLayout } from './screenLayout';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator<Routes>();

/** Both tabs lead to the same details, which link to each other. */
function browsingStack(
  name: 'ControllerList' | 'ModelList',
  list: () => ReactElement,
): () => ReactElement {
  return function BrowsingStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name={name} component={list} />
        <Stack.Screen name="Controller" component={ControllerScreen} />
        <Stack.Screen name="Model" component={ModelScreen} />
        <Stack.Screen name="Group" component={GroupScreen} />
      </Stack.Navigator>
    );
  };
}

const ControllersStack = browsingStack('ControllerList', ControllerListScreen);
const ModelsStack = browsingStack('ModelList', ModelListScreen);

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function TabsNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={tabBar}>
      <Tabs.Screen name="Controllers" component={ControllersStack} />
      <Tabs.Screen name="Models" component={ModelsStack} />
      <Tabs.Screen name="Settings" component={SettingsScreen} layout={screenLayout} />
    </Tabs.Navigator>
  );
}
