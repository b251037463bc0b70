import { isPending } from '@carreta/domain/ebilling/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IssueButton } from './FiscalDocumentActions';
import { FiscalDocumentCard } from './FiscalDocumentCard';
import { Banner } from '../../components/cards/Banner';
import { Column } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useEBillingAlerts } from '../../hooks/eBilling/useFiscalDocuments';

const MAX_CARD_COUNT = 5;

/** The receipts that were rejected or could not be sent, for Sync status. */
export function FiscalAlertsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { rejected = [], overdue = [], delayed = [] } = useEBillingAlerts() ?? {};
  const documents = [...rejected, ...overdue, ...delayed];
  if (documents.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: t('eBilling.list.seeAll', { total: documents.length }),
    onPress: () =>
      navigation.navigate('FiscalDocumentList', { filter: rejected.length > 0 ? 'rejected' : 'pending' }),
  };
  return (
    <Section
      title={t('eBilling.list.title')}
      action={documents.length > MAX_CARD_COUNT ? seeAllAction : undefined}
    >
      <Column>
        {overdue.length > 0 && (
          <Banner
            tone="warning"
            icon="clock-alert-outline"
            title={t('eBilling.alerts.overdue', { count: overdue.length })}
            message={t('eBilling.alerts.overdueMessage')}
          />
        )}
        {documents.slice(0, MAX_CARD_COUNT).map((document) => (
          <FiscalDocumentCard
            key={document.id}
            title={t(`eBilling.sources.${document.sourceType}`, { number: document.sourceNumber })}
            document={document}
          >
            {!isPending(document) && (
              <IssueButton source={document} isRejected={document.status === 'rejected'} />
            )}
          </FiscalDocumentCard>
        ))}
      </Column>
    </Section>
  );
}
