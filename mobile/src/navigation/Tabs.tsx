import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAwaitingAnswer } from '../hooks/useAwaitingAnswer';
import { CalendarScreen } from '../screens/CalendarScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { FriendsScreen } from '../screens/FriendsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useOutbox } from '../stores/outbox';
import { useTheme } from '../theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Chat: 'chatbubbles', Calendar: 'calendar', Friends: 'people', Settings: 'settings' } as const;

export function Tabs() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasFailed = useOutbox(({ entries }) => entries.some(({ status }) => status !== 'queued'));
  const awaiting = useAwaitingAnswer();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.faint,
        tabBarStyle: { height: 60 + insets.bottom, paddingTop: 4 },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
        tabBarBadgeStyle: { color: colors.onAccent, fontSize: 11, fontWeight: '700' },
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({ focused, color }) => (
          <Ionicons
            aria-hidden
            name={focused ? ICONS[route.name] : `${ICONS[route.name]}-outline`}
            size={24}
            color={color}
          />
        ),
      })}
    >
      <Tab.Screen name="Chat" component={ChatScreen} options={{ tabBarBadge: hasFailed ? '!' : undefined }} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen
        name="Friends"
        component={FriendsScreen}
        options={
          awaiting > 0
            ? { tabBarBadge: awaiting, tabBarAccessibilityLabel: `Friends, ${awaiting} to answer` }
            : {}
        }
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
