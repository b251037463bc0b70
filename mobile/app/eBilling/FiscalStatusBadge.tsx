import type { FiscalStatus } from '@carreta/domain/models/fiscalDocument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '../../components/cards/Badge';

const STATUS_STYLES: Record<FiscalStatus, Omit<BadgeProps, 'label'>> = {
  queued: { tone: 'warning', icon: 'clock-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  accepted: { tone: 'success', icon: 'check-decagram-outline' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

interface FiscalStatusBadgeProps {
  status: FiscalStatus;
  /** Names the receipt too, for a badge that stands among others. */
  isStandalone?: boolean;
}

export function FiscalStatusBadge({ status, isStandalone }: FiscalStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = isStandalone ? t(`eBilling.standaloneStatuses.${status}`) : t(`eBilling.statuses.${status}`);
  return <Badge label={label} {...STATUS_STYLES[status]} />;
}
