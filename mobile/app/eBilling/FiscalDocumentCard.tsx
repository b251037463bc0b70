import type { FiscalDocument } from '@carreta/domain/models/fiscalDocument';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendNowButton } from './FiscalDocumentActions';
import { FiscalStatusBadge } from './FiscalStatusBadge';
import { HaciendaMessage } from './HaciendaMessage';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';

interface FiscalDocumentCardProps extends PropsWithChildren {
  title: string;
  document: FiscalDocument;
}

/** A receipt's status, explained in the user's words and in Hacienda's. */
export function FiscalDocumentCard({ title, document, children }: FiscalDocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, reason, customerName } = document;
  const name = customerName ?? t('common.walkInCustomer');
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="bodyStrong">{title}</AppText>
        <FiscalStatusBadge status={status} />
      </Row>
      <AppText variant="caption" color={status === 'rejected' ? 'onSurface' : 'onSurfaceVariant'}>
        {reason === null
          ? t(`eBilling.explanations.${status}`)
          : `${t(`eBilling.reasons.${reason}.cause`, { name })} ${t(`eBilling.reasons.${reason}.remedy`)}`}
      </AppText>
      <HaciendaMessage message={document.haciendaMessage} />
      {children}
      {status === 'queued' && reason !== 'awaiting_invoice' && <SendNowButton sourceId={document.sourceId} />}
    </Card>
  );
}
