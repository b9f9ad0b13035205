import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { BrowserApp } from './browser/BrowserApp.jsx';

registerRootComponent(BrowserApp);
