/** The app store's billing. A receipt proves nothing until the server has verified it. */

/** The PRO subscription as the store sells it. */
export interface StorePlan {
  /** In the store's currency and format, such as `€12.99`. */
  formattedPrice: string;
  period: 'month' | 'year';
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  /** The store awaits a payment or an approval. `restore` finds the purchase afterwards. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'declined' };

/** Each method rejects when the store cannot be reached. */
export interface Billing {
  getPlan(): Promise<StorePlan>;
  purchase(workspaceId: string): Promise<PurchaseResult>;
  /** Returns the latest receipt of the store account's subscription, or null without one. */
  restore(): Promise<string | null>;
}
