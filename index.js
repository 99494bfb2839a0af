import './src/services/tracking';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { logCrash } from './src/services/diagnostics';
import { onUncaughtError } from './src/services/uncaughtErrors';

SplashScreen.preventAutoHideAsync();
onUncaughtError(logCrash);
registerRootComponent(App);
