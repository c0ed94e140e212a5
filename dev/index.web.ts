import { registerRootComponent } from 'expo';

import { createWebPlatform, registerServiceWorker } from '../src/platform/web/createWebPlatform';
import { createDevelopmentConfig } from './app/config';
import { createDevelopmentApp } from './app/createDevelopmentApp';

const config = { ...createDevelopmentConfig(location.hostname), webUrl: location.origin };
// One build serves every test run, and each run's API has its own port.
config.apiUrl = localStorage.getItem('testApiUrl') ?? config.apiUrl;

registerRootComponent(createDevelopmentApp(createWebPlatform(config)).Root);
// Metro serves no service worker; a built app has one.
if (!__DEV__) {
  registerServiceWorker();
}
