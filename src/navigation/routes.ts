import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type Named = { name: string };

/** Names are unique across navigators, and an action rises to the one that has the screen. */
export type Routes = {
  Connect: { profileId?: string; scan?: boolean } | undefined;
  Tabs: { screen: 'Controllers' | 'Models' | 'Settings' } | undefined;
  ControllerList: undefined;
  ModelList: undefined;
  /** `port` is the key of a port to scroll to. */
  Controller: Named & { port?: string };
  Model: Named;
  Group: Named;
  ModelEdit: Named;
  /** Named after any model of the chain. */
  ChainRepair: Named;
  ControllerWeb: Named & { url: string };
  Uploads: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = (): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();
