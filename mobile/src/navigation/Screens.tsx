import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { refreshOnFocus } from '../api/cache';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { InvitesScreen } from '../screens/InvitesScreen';
import { MemoryScreen } from '../screens/MemoryScreen';
import { PersonasScreen } from '../screens/PersonasScreen';
import { useTheme } from '../theme';
import { backButton, barFonts } from './bars';
import { navigator, type StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Screens() {
  const { colors, dark } = useTheme();
  const theme = {
    fonts: barFonts,
    dark,
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.raised,
      text: colors.text,
      border: colors.outline,
      notification: colors.accent,
    },
  };

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Brolly` }}
      onStateChange={refreshOnFocus}
    >
      <Stack.Navigator
        screenOptions={{
          headerStyle: { backgroundColor: colors.navy },
          headerTintColor: colors.onNavy,
          headerTitleStyle: { fontWeight: '700' },
          headerShadowVisible: false,
          ...backButton,
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Back' }} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} options={{ title: 'Details' }} />
        <Stack.Screen name="Invites" component={InvitesScreen} />
        <Stack.Screen name="Memory" component={MemoryScreen} />
        <Stack.Screen name="Personas" component={PersonasScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
