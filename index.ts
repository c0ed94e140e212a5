/** The entry point of release builds for iOS and Android. */
import './src/platform/native/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readConfig } from './src/config';
import { registerBackgroundSync } from './src/platform/native/backgroundFetch';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { SessionService } from './src/services/SessionService';

const platform = createNativePlatform(readConfig());
const session = new SessionService(platform);

registerRootComponent(() => createElement(App, { platform, session }));
registerBackgroundSync(session, platform);
