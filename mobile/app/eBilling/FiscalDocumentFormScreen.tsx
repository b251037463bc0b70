import type { FiscalSource } from '@carreta/domain/models/fiscalDocument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FiscalDocumentCard } from './FiscalDocumentCard';
import { FiscalIssueNotice } from './FiscalIssues';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Banner } from '../../components/cards/Banner';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useFiscalDraft, useIssueFiscalDocument } from '../../hooks/eBilling/useFiscalDocuments';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import type { FiscalDraft } from '../../services/eBilling/fiscalDocumentService';
import type { FiscalState } from '../../services/eBilling/fiscalQueries';
import type { ScreenProps } from '../navigation/types';

/** Each row opens the form that corrects it, if the user may edit it. */
function DraftRows({ draft: { correction, customer } }: { draft: FiscalDraft }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const { issuer, receiver, productsById } = correction;
  return (
    <RowGroup>
      {receiver && (
        <ListRow
          leading={<Avatar icon="storefront-outline" />}
          title={receiver.name}
          subtitle={
            receiver.taxIdNumber
              ? `${t('common.fields.taxId')} ${receiver.taxIdNumber}`
              : t('eBilling.issue.noTaxId')
          }
          onPress={
            customer ? () => navigation.navigate('CustomerForm', { customerId: customer.id }) : undefined
          }
        />
      )}
      <ListRow
        leading={<Avatar icon="domain" />}
        title={issuer.name}
        subtitle={t('eBilling.activity', { code: issuer.activityCode })}
        onPress={isAdmin ? () => navigation.navigate('EBillingSetup') : undefined}
      />
      {Object.entries(productsById).map(([productId, { productName, cabys }]) => (
        <ListRow
          key={productId}
          leading={<Avatar icon="package-variant-closed" />}
          title={productName}
          subtitle={cabys ? t('eBilling.cabys.code', { code: cabys }) : t('eBilling.issues.missing_cabys')}
          onPress={isAdmin ? () => navigation.navigate('ProductForm', { productId }) : undefined}
        />
      ))}
    </RowGroup>
  );
}

function FiscalDocumentForm({
  source,
  draft,
}: {
  source: FiscalSource;
  draft: FiscalState & FiscalDraft;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { showSuccess, showError } = useFeedback();
  const navigation = useAppNavigation();
  const describeError = useSalesErrorText();
  const issueFiscalDocument = useIssueFiscalDocument();
  const rejectedDocument = draft.document?.status === 'rejected' ? draft.document : null;

  async function issueDocument(): Promise<void> {
    const result = await issueFiscalDocument(source);
    if (!result.ok) {
      showError(describeError(result.error));
      return;
    }
    navigation.goBack();
    showSuccess(t('eBilling.issue.done'));
  }

  return (
    <Screen
      title={rejectedDocument ? t('eBilling.issue.retry') : t('eBilling.issue.first')}
      subtitle={t(`eBilling.sources.${source.sourceType}`, { number: draft.source.number })}
      footer={
        <Button
          label={t('eBilling.issue.submit')}
          isDisabled={draft.issues.length > 0}
          onPress={issueDocument}
        />
      }
    >
      <RefreshableContent>
        {rejectedDocument && (
          <FiscalDocumentCard
            title={t(`eBilling.types.${rejectedDocument.type}`)}
            document={rejectedDocument}
          />
        )}
        <FiscalIssueNotice issues={draft.issues} />
        <Section title={t('eBilling.issue.checkSection')}>
          <DraftRows draft={draft} />
        </Section>
        <Banner
          icon="file-certificate-outline"
          title={`${t(`eBilling.types.${draft.type}`)} · ${formatMoney(draft.source.totalCents)}`}
          message={t('eBilling.issue.consequence')}
        />
      </RefreshableContent>
    </Screen>
  );
}

export function FiscalDocumentFormScreen({ route }: ScreenProps<'FiscalDocumentForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('eBilling.issue.first')} query={useFiscalDraft(route.params)} skeleton="rows">
      {(draft) => <FiscalDocumentForm source={route.params} draft={draft} />}
    </QueryScreen>
  );
}
