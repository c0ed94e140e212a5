import { getPathFromState, type NavigationContainerRef } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { findWorkspaceOfRecord, LINKED_TABLES } from '../repositories/currentWorkspaceRepository';
import { useAccount } from '../store/contexts';
import { WORKSPACE_LINKING_CONFIG } from './linking';
import type { RootParams } from './routes';

type RecordParams = Partial<Record<'entryId' | 'taskId' | 'logbookId', string>>;

/**
 * Switches workspace when the open screen names a record of another one, as a link from an email or
 * a notification can.
 */
export function LinkedWorkspaceSwitch({
  navigationRef,
}: {
  navigationRef: NavigationContainerRef<RootParams>;
}) {
  const { database, currentWorkspace, selectWorkspace } = useAccount();
  const recordId = useSyncExternalStore(
    onChange => navigationRef.addListener('state', onChange),
    () => {
      const params = navigationRef.getCurrentRoute()?.params as RecordParams | undefined;
      return params?.logbookId ?? params?.entryId ?? params?.taskId;
    },
  );
  const { data: workspaceId } = useQuery({
    queryKey: ['workspaceOfRecord', recordId],
    queryFn: () => findWorkspaceOfRecord(database, recordId ?? ''),
    enabled: recordId !== undefined,
    // The record may arrive with the sync that follows the link.
    meta: { tables: LINKED_TABLES },
  });

  const followLink = useEffectEvent((linkedWorkspaceId: string) => {
    const state = navigationRef.getRootState();
    if (state && linkedWorkspaceId !== currentWorkspace?.id) {
      void selectWorkspace(linkedWorkspaceId, getPathFromState(state, WORKSPACE_LINKING_CONFIG));
    }
  });
  useEffect(() => {
    if (workspaceId) {
      followLink(workspaceId);
    }
  }, [workspaceId]);

  return null;
}
