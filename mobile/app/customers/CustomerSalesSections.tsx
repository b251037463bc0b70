import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/buttons/ActionTile';
import { Row } from '../../components/layout/Row';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { usePendingDocuments, useRecentDocuments } from '../../hooks/salesDocuments/useSalesDocuments';
import { DocumentSection } from '../salesDocuments/DocumentItems';

interface CustomerProps {
  customerId: string;
}

/** Collect, Pre-order and Return. Its children are further tiles. */
export function SalesActionTiles({ customerId, children }: PropsWithChildren<CustomerProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row align="stretch">
      <ActionTile
        icon="cash-multiple"
        label={t('payments.collect')}
        onPress={() => navigation.navigate('PaymentForm', { customerId })}
      />
      <ActionTile
        icon="clipboard-text-clock-outline"
        label={t('orders.kinds.preorder')}
        onPress={() => navigation.navigate('OrderEditor', { kind: 'preorder', customerId })}
      />
      <ActionTile
        icon="keyboard-return"
        label={t('returns.action')}
        onPress={() => navigation.navigate('ReturnForm', { customerId })}
      />
      {children}
    </Row>
  );
}

export function PendingDocumentsSection({ customerId }: CustomerProps): ReactElement {
  const { t } = useTranslation();
  const { data: documents = [] } = usePendingDocuments(customerId);
  return (
    <DocumentSection
      title={t('orders.history.pending')}
      links={documents.map((document) => ({ document }))}
    />
  );
}

export function RecentHistorySection({ customerId }: CustomerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: documents = [] } = useRecentDocuments(customerId);
  return (
    <DocumentSection
      title={t('orders.history.recent')}
      links={documents.map((document) => ({ document }))}
      action={{
        label: t('orders.history.title'),
        onPress: () => navigation.navigate('CustomerHistory', { customerId }),
      }}
    />
  );
}
