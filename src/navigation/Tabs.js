import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

import { strings } from '../i18n/strings';
import { ClientsScreen } from '../screens/ClientsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShiftsScreen } from '../screens/shifts/ShiftsScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { TabPage } from '../screens/TabPage';

const Tab = createBottomTabNavigator();

const TABS = [
  ['Home', HomeScreen, 'home', 'home-outline'],
  ['Shifts', ShiftsScreen, 'clock', 'clock-outline'],
  ['Clients', ClientsScreen, 'account-multiple', 'account-multiple-outline'],
  ['Summary', SummaryScreen, 'chart-box', 'chart-box-outline'],
  ['Settings', SettingsScreen, 'cog', 'cog-outline'],
].map(([name, component, filled, outlined]) => ({
  name,
  component,
  options: {
    title: strings.tabs[name],
    tabBarAccessibilityLabel: strings.tabs[name],
    tabBarIcon: ({ focused, color }) => (
      <MaterialCommunityIcons
        name={focused ? filled : outlined}
        size={24}
        color={color}
        aria-hidden
      />
    ),
  },
}));

const inTabPage = ({ children }) => <TabPage>{children}</TabPage>;

export function Tabs() {
  const screenOptions = {
    headerShown: false,
    lazy: false,
    tabBarInactiveTintColor: useTheme().palette.muted,
    tabBarLabelPosition: 'below-icon',
    // Five labels share the width, so they keep their size, as the system's own tab bars do.
    tabBarAllowFontScaling: false,
    tabBarIconStyle: { height: 24 },
    tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
  };
  return (
    <Tab.Navigator screenOptions={screenOptions} screenLayout={inTabPage}>
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
