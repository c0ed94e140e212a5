/** Changes of plan. Each needs a connection, because only the server can grant one. */
import type { ApiClient } from '../api/client';
import type { Workspace } from '../api/types';
import type { Billing } from '../platform/billing';
import type { SyncEngine } from '../sync/types';

export interface PlanContext {
  workspace: Workspace;
  api: ApiClient;
  sync: SyncEngine;
}

export type PurchaseOutcome =
  'purchased' | 'pending' | 'cancelled' | 'declined' | 'nothingToRestore';

async function applyPlan({ sync }: PlanContext, workspace: Workspace): Promise<void> {
  await sync.addWorkspace(workspace);
  // Sends the changes and files that a limit was holding.
  void sync.syncNow();
}

export async function startTrial(context: PlanContext): Promise<void> {
  const path = { workspace_id: context.workspace.id };
  await applyPlan(
    context,
    await context.api.request('post', '/workspaces/{workspace_id}/trial', { path }),
  );
}

async function redeemReceipt(context: PlanContext, receipt: string): Promise<'purchased'> {
  const workspace = await context.api.request('post', '/workspaces/{workspace_id}/purchases', {
    path: { workspace_id: context.workspace.id },
    body: { receipt },
  });
  await applyPlan(context, workspace);
  return 'purchased';
}

export async function purchasePro(
  context: PlanContext,
  billing: Billing,
): Promise<PurchaseOutcome> {
  const result = await billing.purchase(context.workspace.id);
  return result.status === 'purchased' ? redeemReceipt(context, result.receipt) : result.status;
}

/** Also finishes a purchase that was pending, or whose receipt did not reach the server. */
export async function restorePurchase(
  context: PlanContext,
  billing: Billing,
): Promise<PurchaseOutcome> {
  const receipt = await billing.restore();
  return receipt === null ? 'nothingToRestore' : redeemReceipt(context, receipt);
}
