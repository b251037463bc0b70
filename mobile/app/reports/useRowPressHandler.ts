import { getDayRange } from '@carreta/domain/reports/dateRanges';
import type { ReportDocument, ReportRow } from '@carreta/domain/reports/report';
import { REPORT_DEFINITIONS, type Dimension } from '@carreta/domain/reports/reportRequest';
import { useTranslation } from 'react-i18next';
import { joinTexts } from './presenters/presenter';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import type { PressHandler } from '../../hooks/core/usePressHandler';
import { isChipDimension } from '../../hooks/reports/useFilterOptions';
import { useIsCustomerOnPhone } from '../../hooks/reports/useReports';
import { useOpenDocument } from '../../hooks/reviews/useOpenDocument';
import type { LoadedReport } from '../../services/reports/reportService';
import { getRowLabel } from '../../utils/reportLabels';

/** A group opens its documents or products, and a document its own screen. A row with nothing to open has no handler. */
export function useRowPressHandler(
  { request, source }: LoadedReport,
  subject: string | undefined,
): (row: ReportRow) => PressHandler | undefined {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { showError } = useFeedback();
  const navigation = useAppNavigation();
  const openDocument = useOpenDocument();
  const isCustomerOnPhone = useIsCustomerOnPhone();
  const { kind, grouping, filters, startDate, endDate } = request;
  const detailGrouping = REPORT_DEFINITIONS[kind].groupings.includes('document') ? 'document' : 'product';

  async function openTarget({ type, targetId }: ReportDocument): Promise<void> {
    if (type !== 'visit') {
      openDocument(type, targetId);
    } else if (await isCustomerOnPhone(targetId)) {
      navigation.push('CustomerDetail', { customerId: targetId });
    } else {
      showError(t('reports.customerReassigned'));
    }
  }

  function openGroup(dimension: Dimension, row: ReportRow): void {
    navigation.push('Report', {
      request: { ...request, grouping: detailGrouping, filters: { ...filters, [dimension]: row.id } },
      subject:
        isChipDimension(dimension) || filters[dimension]
          ? subject
          : joinTexts(subject, getRowLabel(t, dimension, row)),
    });
  }

  function openProduct(productId: string): void {
    if (kind === 'reconciliation') {
      navigation.push('StockMoveList', {
        productId,
        locationId: filters.truck,
        dateRange: { startDate, endDate },
      });
    } else {
      navigation.push('ProductDetail', { productId });
    }
  }

  return (row) => {
    const { id, document } = row;
    if (grouping === 'document') {
      return document && (() => openTarget(document));
    }
    if (grouping === 'day') {
      return () =>
        navigation.push('Report', {
          request: { ...request, ...getDayRange(id), grouping: 'document' },
          subject,
        });
    }
    if (grouping !== detailGrouping) {
      return () => openGroup(grouping, row);
    }
    // Only administrators may read stock moves from the server.
    return isAdmin || source === 'phone' ? () => openProduct(id) : undefined;
  };
}
