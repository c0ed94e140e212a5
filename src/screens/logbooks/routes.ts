import type { RouteTable } from '../../navigation/RouteTable';
import { LogbookFormScreen } from './LogbookFormScreen';
import { StockLedgerScreen } from './StockLedgerScreen';
import { StockScreen } from './StockScreen';
import { TagsScreen } from './TagsScreen';

export type LogbooksParams = {
  LogbookForm: { logbookId?: string } | undefined;
  Stock: { logbookId: string };
  StockLedger: { logbookId: string; itemKey: string; unitKey?: string };
  Tags: undefined;
};

export const logbooksRoutes: RouteTable<LogbooksParams> = {
  LogbookForm: { component: LogbookFormScreen, path: 'logbook-form', isForm: true },
  Stock: { component: StockScreen, path: 'logbooks/:logbookId/stock' },
  StockLedger: { component: StockLedgerScreen, path: 'logbooks/:logbookId/ledger' },
  Tags: { component: TagsScreen, path: 'tags' },
};
