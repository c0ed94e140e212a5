import { useEffect, useRef, useState } from 'react';

import type { Draft } from '../domain/entries/form';
import { deleteDraft, listDrafts, storeDraft } from '../repositories/draftRepository';
import { useWorkspace } from '../store/contexts';
import { useLocalQuery } from './useLocalQuery';

export function useDrafts(): Draft[] {
  return useLocalQuery(['drafts'], ['drafts'], listDrafts).data ?? [];
}

export type DraftStatus = 'none' | 'saved' | 'failed';

/**
 * Stores `draft` whenever it changes while `isDirty`, and deletes it when the form is clean again.
 * It writes without a delay, because the system can end the app as soon as the camera opens.
 */
export function useDraftAutosave(draft: Draft, isDirty: boolean, isPaused: boolean): DraftStatus {
  const { database, workspace } = useWorkspace();
  const [status, setStatus] = useState<DraftStatus>('none');
  const wasDirty = useRef(false);

  useEffect(() => {
    if (isPaused || (!isDirty && !wasDirty.current)) {
      return;
    }
    wasDirty.current = isDirty;
    let isSuperseded = false;
    database
      .write(transaction => {
        if (!isDirty) {
          deleteDraft(transaction, workspace.id, draft.target);
        } else if (!isSuperseded) {
          storeDraft(transaction, workspace.id, draft);
        }
      })
      .then(
        () => !isSuperseded && setStatus(isDirty ? 'saved' : 'none'),
        () => setStatus('failed'),
      );
    return () => {
      isSuperseded = true;
    };
  }, [database, workspace.id, draft, isDirty, isPaused]);

  return status;
}
