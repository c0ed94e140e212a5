import { Fragment, type ComponentType, type ReactNode } from 'react';

import { App } from '../../src/App';
import type { Platform } from '../../src/platform/types';
import { SessionService } from '../../src/services/SessionService';
import { createFakeBilling } from './fakeBilling';
import { FakeStoreSheet } from './FakeStoreSheet';
import { TestLogins } from './TestLogins';

/** Returns the app with the development stand-ins handed in. */
export function createDevelopmentApp(devicePlatform: Platform): {
  Root: ComponentType;
  session: SessionService;
} {
  const { Shell: DeviceShell = Fragment } = devicePlatform;
  function Shell({ children }: { children: ReactNode }) {
    return (
      <DeviceShell>
        {children}
        <FakeStoreSheet />
      </DeviceShell>
    );
  }

  const platform = { ...devicePlatform, billing: createFakeBilling(), Shell };
  const session = new SessionService(platform);
  return {
    session,
    Root: () => <App platform={platform} session={session} signInExtras={TestLogins} />,
  };
}
