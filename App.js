import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';

import { CrashBoundary } from './src/components/CrashBoundary';
import { FailureView } from './src/components/FailureView';
import { FONT_FILES } from './src/constants/fonts';
import { useAppTheme } from './src/hooks/useAppTheme';
import { useBackgroundWork } from './src/hooks/useBackgroundWork';
import { RootStack } from './src/navigation/RootStack';
import { NoticeBar } from './src/screens/NoticeBar';
import { OnboardingScreen } from './src/screens/OnboardingScreen';
import { logCrash } from './src/services/diagnostics';
import { store } from './src/store';
import { openLog } from './src/store/logActions';

function BackgroundWork() {
  useBackgroundWork();
  return null;
}

/** The navigators are drawn while the database opens, which shortens the launch. */
function Shell({ isOpen }) {
  const theme = useAppTheme();
  const onboarded = useSelector((state) => state.log.onboarded);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme}>
          {onboarded ? <RootStack /> : isOpen && <OnboardingScreen />}
          {isOpen && <BackgroundWork />}
          <NoticeBar />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Launch() {
  const dispatch = useDispatch();
  const phase = useSelector((state) => state.log.phase);
  // The system's font will do where ours cannot be loaded.
  const fontsSettled = useFonts(FONT_FILES).some(Boolean);
  const ready = fontsSettled && phase !== 'opening';

  useEffect(() => {
    dispatch(openLog());
  }, [dispatch]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  // A browser's SQLite worker cannot open again once it has failed.
  const retry = () => (Platform.OS === 'web' ? window.location.reload() : dispatch(openLog()));

  if (!fontsSettled) return null;
  if (phase === 'opening' || phase === 'open') return <Shell isOpen={phase === 'open'} />;
  return <FailureView reason={phase} onRetry={retry} />;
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
