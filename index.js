import './src/services/tracking';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { openAhead } from './src/db/connection';
import { logCrash } from './src/services/diagnostics';
import { onUncaughtError } from './src/services/uncaughtErrors';

openAhead();
SplashScreen.preventAutoHideAsync();
onUncaughtError(logCrash);
registerRootComponent(App);
