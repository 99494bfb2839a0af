import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { enableScreens } from 'react-native-screens';

import { strings } from '../i18n/strings';
import { ClientEditScreen } from '../screens/ClientEditScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { QuickActivitiesScreen } from '../screens/QuickActivitiesScreen';
import { ShiftDetailScreen } from '../screens/shift/ShiftDetailScreen';
import { Tabs } from './Tabs';

// Off by default in a browser, where the keyboard could then reach the screens out of view.
enableScreens();

const Stack = createStackNavigator();

const DOCUMENT_TITLE = { formatter: () => strings.appName };

export function RootStack() {
  const theme = useTheme();
  const screenOptions = {
    headerShown: false,
    // Without this a browser scrolls the whole page, taking the header and footer with it.
    cardStyle: { flex: 1 },
    ...(theme.reducedMotion && { animation: 'none' }),
  };
  return (
    <NavigationContainer theme={theme.navigation} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {/* By function, so that a launch does not run these screens' modules. */}
        <Stack.Screen name="ShiftDetail" getComponent={() => ShiftDetailScreen} />
        <Stack.Screen name="ClientEdit" getComponent={() => ClientEditScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="QuickActivities" getComponent={() => QuickActivitiesScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
