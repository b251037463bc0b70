import type { ReportKind } from '@carreta/domain/reports/reportRequest';
import {
  collectionsPresenter,
  expensesPresenter,
  marginPresenter,
  receivablesPresenter,
} from './moneyPresenters';
import type { ReportPresenter } from './presenter';
import { returnsPresenter, salesPresenter, visitsPresenter } from './salesPresenters';
import { lowStockPresenter, reconciliationPresenter, stockPresenter } from './stockPresenters';

export const REPORT_PRESENTERS: Record<ReportKind, ReportPresenter> = {
  sales: salesPresenter,
  visits: visitsPresenter,
  returns: returnsPresenter,
  collections: collectionsPresenter,
  receivables: receivablesPresenter,
  margin: marginPresenter,
  expenses: expensesPresenter,
  reconciliation: reconciliationPresenter,
  stock: stockPresenter,
  lowStock: lowStockPresenter,
};
