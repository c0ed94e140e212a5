import type { RouteTable } from '../../navigation/RouteTable';

export type BillingParams = {
  Plan: undefined;
};

export const billingRoutes = {} as RouteTable<BillingParams>;
