import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Instant } from '../lib/shared';

export type TabRoutes = {
  Chat: undefined;
  Calendar: undefined;
  Friends: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ItemDetail: { itemId: string; originalStart?: Instant };
  Invites: undefined;
  Memory: undefined;
  Personas: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** For navigating from outside a screen, as when a notification is tapped. */
export const navigator = createNavigationContainerRef<StackRoutes>();

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
