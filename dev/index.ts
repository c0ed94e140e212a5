/** The entry point of debug builds for iOS and Android, which `npm run dev` serves. */
import '../src/platform/native/polyfills';

import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';

import { registerBackgroundSync } from '../src/platform/native/backgroundFetch';
import { createNativePlatform } from '../src/platform/native/createNativePlatform';
import { createDevelopmentConfig } from './app/config';
import { createDevelopmentApp } from './app/createDevelopmentApp';

// The API runs on the computer that served this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
const platform = createNativePlatform(createDevelopmentConfig(metroHost));
const { Root, session } = createDevelopmentApp(platform);

registerRootComponent(Root);
registerBackgroundSync(session, platform);
