import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { User } from '../api/types';
import { hasPermission } from '../domain/permissions';
import { useProfileSync } from '../hooks/useProfileSync';
import { usePlatform } from '../platform/PlatformContext';
import {
  getCurrentWorkspaceId,
  setCurrentWorkspaceId,
} from '../repositories/currentWorkspaceRepository';
import { listWorkspaces } from '../repositories/workspaceRepository';
import { NameScreen } from '../screens/auth/NameScreen';
import type { Account } from '../services/account';
import {
  AccountContext,
  WorkspaceContext,
  type AccountScope,
  type WorkspaceScope,
} from '../store/contexts';
import { createQueryClient, refreshQueriesOnWrite } from '../store/queryClient';
import { getLaunchPath } from './linking';
import { RootNavigator } from './RootNavigator';

interface AccountRootProps {
  user: User;
  account: Account;
}

/** Runs sync for the signed-in user. The query cache is theirs alone, and ends with their session. */
export function AccountRoot({ user, account }: AccountRootProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => refreshQueriesOnWrite(queryClient, account.database), [queryClient, account]);
  useEffect(() => {
    account.sync.start();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void account.sync.syncNow();
      }
    });
    return () => subscription.remove();
  }, [account]);

  return (
    <QueryClientProvider client={queryClient}>
      <WorkspaceSwitch user={user} account={account} />
    </QueryClientProvider>
  );
}

function WorkspaceSwitch({ user, account }: AccountRootProps) {
  const platform = usePlatform();
  // Each selection starts a new navigator, at its path.
  const [selection, setSelection] = useState({ count: 0, path: '/' });
  const { data } = useQuery({
    queryKey: ['workspaces'],
    queryFn: async () => ({
      workspaces: await listWorkspaces(account.database),
      currentId: await getCurrentWorkspaceId(account.database),
    }),
    meta: { tables: ['workspaces', 'key_values'] },
    throwOnError: true,
  });
  useProfileSync(user, account);

  const accountScope = useMemo<AccountScope | undefined>(
    () =>
      data && {
        ...account,
        user,
        platform,
        workspaces: data.workspaces,
        currentWorkspace:
          data.workspaces.find(workspace => workspace.id === data.currentId) ?? null,
        async selectWorkspace(workspaceId, path) {
          // A link that was opened before the first sign-in is followed once there is a workspace.
          const defaultPath = data.currentId === null ? await getLaunchPath() : '/';
          await setCurrentWorkspaceId(account.database, workspaceId);
          setSelection(({ count }) => ({ count: count + 1, path: path ?? defaultPath }));
        },
      },
    [account, data, platform, user],
  );
  const workspaceScope = useMemo<WorkspaceScope | null>(() => {
    const workspace = accountScope?.currentWorkspace;
    return workspace
      ? { ...accountScope, workspace, can: permission => hasPermission(workspace.role, permission) }
      : null;
  }, [accountScope]);

  // Only the first navigator reads the URL. A later one would find its predecessor's there.
  const navigatorKey = `${workspaceScope?.workspace.id}:${selection.count}`;
  const [firstNavigatorKey, setFirstNavigatorKey] = useState<string>();
  if (accountScope && firstNavigatorKey === undefined) {
    setFirstNavigatorKey(navigatorKey);
  }

  if (!accountScope) {
    return null;
  }
  return (
    <AccountContext value={accountScope}>
      <WorkspaceContext value={workspaceScope}>
        {user.display_name ? (
          <RootNavigator
            key={navigatorKey}
            initialPath={navigatorKey === firstNavigatorKey ? undefined : selection.path}
          />
        ) : (
          <NameScreen />
        )}
      </WorkspaceContext>
    </AccountContext>
  );
}
