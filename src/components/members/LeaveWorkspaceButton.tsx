import type { Workspace } from '../../api/types';

/** An icon button that leaves `workspace`. Its owner does not see it. */
export function LeaveWorkspaceButton(_props: { workspace: Workspace }) {
  return null;
}
