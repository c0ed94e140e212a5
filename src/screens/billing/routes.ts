import type { RouteTable } from '../../navigation/RouteTable';
import { PlanScreen } from './PlanScreen';

export type BillingParams = {
  Plan: undefined;
};

export const billingRoutes: RouteTable<BillingParams> = {
  Plan: { component: PlanScreen, path: 'plan' },
};
