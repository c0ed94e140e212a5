import { AppError, hasErrorCode } from '../domain/errors';
import { listWorkspaceIdsToPush } from '../repositories/outboxRepository';
import { listWorkspaces, storeWorkspace } from '../repositories/workspaceRepository';
import type { SyncContext } from './context';
import { pullWorkspace } from './pull';
import { pushWorkspace } from './push';

/** The workspaces to pull. `all` refreshes the workspace list too. */
export type PullScope = Set<string> | 'all';

/** Stores the workspaces that are new. A pull updates each of the others, or finds it gone. */
async function addNewWorkspaces({ api, database, signal }: SyncContext): Promise<void> {
  const workspaces = await api.request('get', '/workspaces', { signal });
  if (!Array.isArray(workspaces)) {
    throw new AppError('network_unreachable', 'The response to /workspaces is not a list.');
  }
  await database.write(async transaction => {
    const knownIds = new Set((await listWorkspaces(transaction)).map(workspace => workspace.id));
    workspaces
      .filter(workspace => !knownIds.has(workspace.id))
      .forEach(workspace => storeWorkspace(transaction, workspace));
  });
}

/**
 * Pushes, then pulls what `takePullScope` returns for the pushed workspaces. A failed step does not
 * stop the others; the first failure rejects at the end.
 */
export async function syncRecords(
  context: SyncContext,
  takePullScope: (pushedIds: string[]) => PullScope,
): Promise<void> {
  const { database } = context;
  const failures: unknown[] = [];
  const addFailure = (error: unknown) => void failures.push(error);

  const pushedIds = await listWorkspaceIdsToPush(database);
  for (const workspaceId of pushedIds) {
    await pushWorkspace(context, workspaceId).catch(addFailure);
  }
  const scope = takePullScope(pushedIds);
  if (scope === 'all') {
    await addNewWorkspaces(context).catch(error => {
      // Without an answer to this small request, each pull would only wait for its timeout.
      if (hasErrorCode(error, 'network_unreachable')) {
        throw error;
      }
      addFailure(error);
    });
  }
  const requestedIds =
    scope === 'all'
      ? new Set([...pushedIds, ...(await listWorkspaces(database)).map(workspace => workspace.id)])
      : scope;
  for (const workspaceId of requestedIds) {
    await pullWorkspace(context, workspaceId).catch(addFailure);
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}
