import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readConfig } from './src/config';
import { createWebPlatform, registerServiceWorker } from './src/platform/web/createWebPlatform';
import { SessionService } from './src/services/SessionService';

const platform = createWebPlatform(readConfig());
const session = new SessionService(platform);

registerRootComponent(() => createElement(App, { platform, session }));
registerServiceWorker();
