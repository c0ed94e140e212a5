import type { User, Workspace } from '../api/types';
import type { Permission } from '../domain/permissions';
import type { Platform } from '../platform/types';
import type { Account } from '../services/account';
import type { SessionService } from '../services/SessionService';
import { createRequiredContext } from './createRequiredContext';

export interface AccountScope extends Account {
  user: User;
  platform: Platform;
  workspaces: Workspace[];
  /** Null until the user has opened a workspace. */
  currentWorkspace: Workspace | null;
  /** Remembers the choice. The navigator starts again at the Logbooks tab, or at `path`. */
  selectWorkspace(workspaceId: string, path?: string): Promise<void>;
}

export interface WorkspaceScope extends AccountScope {
  workspace: Workspace;
  can(permission: Permission): boolean;
}

export const [SessionContext, useSession] = createRequiredContext<SessionService>('SessionContext');
export const [AccountContext, useAccount] = createRequiredContext<AccountScope>('AccountContext');
export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<WorkspaceScope>('WorkspaceContext');
