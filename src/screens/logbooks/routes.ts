import type { RouteTable } from '../../navigation/RouteTable';

export type LogbooksParams = {
  LogbookForm: { logbookId?: string };
  /** Lists balances, or one item's ledger. */
  Stock: { logbookId: string };
  Tags: undefined;
};

export const logbooksRoutes = {} as RouteTable<LogbooksParams>;
