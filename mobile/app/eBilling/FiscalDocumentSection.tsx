import { getConsecutivo } from '@carreta/domain/ebilling/clave';
import type { FiscalDocument, FiscalSource } from '@carreta/domain/models/fiscalDocument';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IssueButton } from './FiscalDocumentActions';
import { FiscalDocumentCard } from './FiscalDocumentCard';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/layout/Divider';
import { Column } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useFiscalState } from '../../hooks/eBilling/useFiscalDocuments';

function Identifier({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none">
      <AppText variant="small" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="captionMedium" isNumeric selectable>
        {value}
      </AppText>
    </Column>
  );
}

function DocumentFacts({
  document,
  replacedDocuments,
}: {
  document: FiscalDocument;
  replacedDocuments: FiscalDocument[];
}): ReactElement {
  const { t } = useTranslation();
  const { clave, environment, mailedTo } = document;
  return (
    <>
      <Divider />
      <Identifier label={t('eBilling.receipt.consecutivo')} value={getConsecutivo(clave)} />
      <Identifier label={t('eBilling.receipt.clave')} value={clave} />
      {replacedDocuments.map((replaced) => (
        <Identifier
          key={replaced.id}
          label={t('eBilling.receipt.replaces')}
          value={getConsecutivo(replaced.clave)}
        />
      ))}
      {mailedTo !== null && (
        <IconText icon="email-check-outline" text={t('eBilling.receipt.mailedTo', { email: mailedTo })} />
      )}
      {environment === 'sandbox' && <IconText icon="flask-outline" text={t('eBilling.receipt.sandbox')} />}
    </>
  );
}

/** The electronic receipt on the screen of an invoice or credit note. Renders nothing when there is none to have. */
export function FiscalDocumentSection(source: FiscalSource): ReactNode {
  const { t } = useTranslation();
  const { data: state } = useFiscalState(source);
  if (!state) {
    return null;
  }
  const { document, replacedDocuments, needsDocument } = state;
  const issueButton = needsDocument && (
    <IssueButton source={source} isRejected={document?.status === 'rejected'} />
  );
  if (document) {
    return (
      <FiscalDocumentCard title={t(`eBilling.types.${document.type}`)} document={document}>
        {issueButton}
        <DocumentFacts document={document} replacedDocuments={replacedDocuments} />
      </FiscalDocumentCard>
    );
  }
  return (
    needsDocument && (
      <Card>
        <AppText variant="bodyStrong">{t('eBilling.receipt.missingTitle')}</AppText>
        <AppText variant="caption">{t('eBilling.receipt.missingMessage')}</AppText>
        {issueButton}
      </Card>
    )
  );
}
