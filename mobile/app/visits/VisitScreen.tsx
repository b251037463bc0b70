import type { RecordVisitPayload } from '@carreta/domain/commands/routeRuns/recordVisit';
import type { Customer } from '@carreta/domain/models/customer';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestedOrderSection } from './SuggestedOrderSection';
import { VisitReasonSheet } from './VisitReasonSheet';
import { ActionTile } from '../../components/buttons/ActionTile';
import { Button, type ButtonAction } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { MenuButton } from '../../components/buttons/MenuButton';
import { Banner } from '../../components/cards/Banner';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';
import { useVisitOverview } from '../../hooks/routeRuns/useRouteRuns';
import type { VisitOverview } from '../../services/queries/visitQueries';
import { buildPhoneUrl } from '../../utils/phoneUrl';
import { BalanceCard } from '../customers/BalanceCard';
import { ContactSection } from '../customers/ContactSection';
import { SalesActionTiles } from '../customers/CustomerSalesSections';
import { OpenInvoicesSection } from '../customers/OpenInvoicesSection';
import type { ScreenProps } from '../navigation/types';
import { describeVisitReason, STOP_STATUS_STYLES } from '../routeRuns/StopRow';
import { DocumentSection } from '../salesDocuments/DocumentItems';

function VisitStatusBanner({ visit: { routeRunId, stop } }: { visit: VisitOverview }): ReactNode {
  const { t } = useTranslation();
  if (routeRunId === null) {
    return (
      <Banner
        icon="information-outline"
        title={t('routeRuns.visit.noRunTitle')}
        message={t('routeRuns.visit.noRunMessage')}
      />
    );
  }
  if (stop?.status === 'no_sale' || stop?.status === 'skipped') {
    return (
      <Banner
        {...STOP_STATUS_STYLES[stop.status]}
        title={t(`routeRuns.statuses.${stop.status}`)}
        message={describeVisitReason(t, stop)}
      />
    );
  }
  return null;
}

function HeaderActions({ customer, onSkip }: { customer: Customer; onSkip?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { id: customerId, phone } = customer;
  const actions: Required<ButtonAction>[] = [
    {
      icon: 'storefront-outline',
      label: t('routeRuns.visit.customerDetails'),
      onPress: () => navigation.push('CustomerDetail', { customerId }),
    },
    {
      icon: 'history',
      label: t('routeRuns.visit.history'),
      onPress: () => navigation.push('CustomerHistory', { customerId }),
    },
  ];
  if (onSkip) {
    actions.push({ icon: 'debug-step-over', label: t('routeRuns.outcomes.skipped.submit'), onPress: onSkip });
  }
  return (
    <>
      {phone !== null && (
        <IconButton
          icon="phone-outline"
          label={t('routeRuns.visit.call')}
          onPress={() => openUrl(buildPhoneUrl(phone))}
        />
      )}
      <MenuButton actions={actions} />
    </>
  );
}

/** A pre-order that is due makes its delivery the primary action. */
function InvoiceButtons({
  customerId,
  duePreorderId,
}: {
  customerId: string;
  duePreorderId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openEditor(preorderId?: string): void {
    navigation.navigate('OrderEditor', { kind: 'invoice', customerId, preorderId });
  }

  if (duePreorderId === undefined) {
    return <Button icon="plus" label={t('routeRuns.visit.newInvoice')} onPress={() => openEditor()} />;
  }
  return (
    <>
      <Button
        icon="truck-check-outline"
        label={t('orders.preorders.convert')}
        onPress={() => openEditor(duePreorderId)}
      />
      <Button variant="text" label={t('routeRuns.visit.newInvoice')} onPress={() => openEditor()} />
    </>
  );
}

function VisitDetail({ visit }: { visit: VisitOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [reasonStatus, setReasonStatus] = useState<RecordVisitPayload['status'] | null>(null);
  const { account, routeRunId, stop, stopCount, duePreorders, documents } = visit;
  const { customer } = account;
  const customerId = customer.id;
  const hasSale =
    stop?.status === 'visited' &&
    documents.some(
      (document) =>
        (document.kind === 'invoice' || document.kind === 'preorder') && document.voidedAt === null,
    );
  const subtitleWithoutStop = routeRunId === null ? customer.address : t('routeRuns.unplannedStop');
  return (
    <Screen
      title={customer.name}
      subtitle={
        stop ? t('routes.stopPosition', { number: stop.stopNumber, total: stopCount }) : subtitleWithoutStop
      }
      actions={
        <HeaderActions
          customer={customer}
          onSkip={stop?.status === 'pending' ? () => setReasonStatus('skipped') : undefined}
        />
      }
      footer={<InvoiceButtons customerId={customerId} duePreorderId={duePreorders[0]?.id} />}
    >
      <RefreshableContent>
        <VisitStatusBanner visit={visit} />
        <BalanceCard account={account} />
        <SalesActionTiles customerId={customerId}>
          {routeRunId !== null && !hasSale && (
            <ActionTile
              icon="store-remove-outline"
              label={t('routeRuns.statuses.no_sale')}
              onPress={() => setReasonStatus('no_sale')}
            />
          )}
        </SalesActionTiles>
        <DocumentSection
          title={t('routeRuns.preordersToDeliver', { count: duePreorders.length })}
          links={duePreorders.map((document) => ({ document }))}
        />
        <OpenInvoicesSection
          invoices={account.openInvoices}
          action={{
            label: t('routeRuns.visit.history'),
            onPress: () => navigation.push('CustomerHistory', { customerId }),
          }}
        />
        {!hasSale && <SuggestedOrderSection customerId={customerId} />}
        <DocumentSection
          title={t('routeRuns.visit.documents')}
          links={documents.map((document) => ({ document }))}
        />
        <ContactSection customer={customer} />
      </RefreshableContent>
      {reasonStatus && routeRunId !== null && (
        <VisitReasonSheet
          routeRunId={routeRunId}
          customer={customer}
          status={reasonStatus}
          onSaved={() => navigation.goBack()}
          onClose={() => setReasonStatus(null)}
        />
      )}
    </Screen>
  );
}

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sync.subjects.visit')} query={useVisitOverview(route.params.customerId)}>
      {(visit) => <VisitDetail visit={visit} />}
    </QueryScreen>
  );
}
