import type { ComponentType } from 'react';

import { App } from '../../src/App';
import type { Platform } from '../../src/platform/types';
import { SessionService } from '../../src/services/SessionService';
import { TestLogins } from './TestLogins';

/** Returns the app with the development stand-ins handed in. */
export function createDevelopmentApp(devicePlatform: Platform): {
  Root: ComponentType;
  session: SessionService;
} {
  const platform = { ...devicePlatform };
  const session = new SessionService(platform);
  return {
    session,
    Root: () => <App platform={platform} session={session} signInExtras={TestLogins} />,
  };
}
