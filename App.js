import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';

import { CrashBoundary } from './src/components/CrashBoundary';
import { BehindDialogs } from './src/components/dialogs/BehindDialogs';
import { TapShield } from './src/components/TapShield';
import { FONT_FILES } from './src/constants/fonts';
import { useAppTheme } from './src/hooks/useAppTheme';
import { useBackgroundWork } from './src/hooks/useBackgroundWork';
import { RootStack } from './src/navigation/RootStack';
import { NoticeBar } from './src/screens/NoticeBar';
import { OnboardingScreen } from './src/screens/OnboardingScreen';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import { logCrash } from './src/services/diagnostics';
import { store } from './src/store';
import { openLog } from './src/store/logActions';
import { closed, selectIsSetUp } from './src/store/logSlice';

function BackgroundWork() {
  useBackgroundWork();
  return null;
}

/** The navigators are drawn while the database opens, which shortens the launch. */
function Pages() {
  const isOpen = useSelector((state) => state.log.isOpen);
  const failure = useSelector((state) => state.log.failure);
  const edition = useSelector((state) => state.log.edition);
  const isSetUp = useSelector(selectIsSetUp);
  return (
    <>
      {/* Damage hides the screens and their dialogs, and keeps whatever was being typed. */}
      <View key={edition} style={failure ? styles.hidden : styles.shown}>
        <Portal.Host>
          <BehindDialogs>{isSetUp ? <RootStack /> : isOpen && <OnboardingScreen />}</BehindDialogs>
        </Portal.Host>
        {isOpen && !failure && <BackgroundWork />}
      </View>
      {failure && <RecoveryScreen reason={failure} />}
    </>
  );
}

function Launch() {
  const dispatch = useDispatch();
  const theme = useAppTheme();
  const isSettled = useSelector(({ log }) => log.isOpen || log.failure !== null);
  // The system's font will do where ours cannot be loaded.
  const fontsSettled = useFonts(FONT_FILES).some(Boolean);
  const ready = fontsSettled && isSettled;

  useEffect(() => {
    dispatch(openLog());
    // Android can mount the app again over the same store, which must then be read afresh.
    return () => void dispatch(closed());
  }, [dispatch]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!fontsSettled) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme}>
          <Pages />
          <NoticeBar />
        </PaperProvider>
        <TapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function onCrash(error) {
  SplashScreen.hide();
  logCrash(error);
}

export function App() {
  return (
    <CrashBoundary onCrash={onCrash}>
      <StatusBar />
      <Provider store={store}>
        <Launch />
      </Provider>
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
