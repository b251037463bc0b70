import { getSellerDiscountPercent } from '@carreta/domain/rules/orderLines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCardHeader } from './ReviewCardHeader';
import { REVIEW_KINDS } from './reviewKinds';
import { useFlagActions } from './useFlagActions';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipGroup } from '../../components/buttons/Chip';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { Column } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useResolveReviewItem } from '../../hooks/reviews/useReviews';
import type { FlagEntry } from '../../services/queries/reviewQueries';
import { IssueButton } from '../eBilling/FiscalDocumentActions';

function FlagFigures({ entry }: { entry: FlagEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatUnitPrice, formatPercent } = useFormatters();
  const { kind, amountCents, quantity, soldPrice, currentPrice, discountPercent, maxDiscountPercent } = entry;
  const label = t(`reviews.figures.${REVIEW_KINDS[kind].figure ?? 'difference'}`);
  return (
    <>
      {amountCents !== null && <DetailRow label={label} value={formatMoney(amountCents)} isTotal />}
      {quantity !== null && <DetailRow label={label} value={formatQuantity(quantity)} isTotal />}
      {kind === 'stale_price' && soldPrice !== null && currentPrice !== null && (
        <>
          <DetailRow label={t('reviews.figures.soldAt')} value={formatUnitPrice(soldPrice)} isTotal />
          <DetailRow label={t('reviews.figures.currentPrice')} value={formatUnitPrice(currentPrice)} />
        </>
      )}
      {kind === 'discount_limit_exceeded' && discountPercent !== null && (
        <>
          <DetailRow
            label={t('reviews.figures.discount')}
            value={formatPercent(getSellerDiscountPercent({ discountPercent, promotion: entry.promotion }))}
            isTotal
          />
          <DetailRow label={t('reviews.figures.discountLimit')} value={formatPercent(maxDiscountPercent)} />
        </>
      )}
    </>
  );
}

export function FlagCard({ entry }: { entry: FlagEntry }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const resolveReviewItem = useResolveReviewItem();
  const actions = useFlagActions(entry);
  const {
    kind,
    customerName,
    productName,
    truckName,
    warehouseName,
    routeName,
    resolverName,
    referenceNumber,
  } = entry;
  const { icon, tone } = REVIEW_KINDS[kind];
  const isOpen = entry.resolvedAt === null;
  const needsReceipt = isOpen && kind === 'missing_fiscal_document';
  const resolutionText =
    resolverName === null
      ? t('reviews.resolvedAutomatically')
      : t('reviews.reviewedBy', { name: resolverName });

  async function markReviewed(): Promise<void> {
    await resolveReviewItem(entry.id);
    showSuccess(t('reviews.marked'));
  }

  return (
    <Card>
      <ReviewCardHeader
        entry={entry}
        title={t(`reviews.kinds.${kind}.title`)}
        icon={icon}
        tone={isOpen ? tone : 'neutral'}
      />
      {isOpen && <AppText variant="caption">{t(`reviews.kinds.${kind}.message`)}</AppText>}
      <Divider />
      <Column gap="xs">
        {customerName !== null && <IconText icon="storefront-outline" text={customerName} />}
        {productName !== null && <IconText icon="package-variant-closed" text={productName} />}
        {truckName !== null && <IconText icon="truck-outline" text={truckName} />}
        {warehouseName !== null && <IconText icon="warehouse" text={warehouseName} />}
        {routeName !== null && <IconText icon="map-marker-path" text={routeName} />}
        {referenceNumber !== null && entry.documentType === null && (
          <IconText icon="file-document-outline" text={referenceNumber} />
        )}
        {!isOpen && <IconText icon="check" text={resolutionText} />}
        <FlagFigures entry={entry} />
      </Column>
      {actions.length > 0 && (
        <ChipGroup>
          {actions.map((action) => (
            <Chip key={action.label} {...action} />
          ))}
        </ChipGroup>
      )}
      {needsReceipt && (
        <IssueButton
          source={{
            sourceType: entry.documentType === 'creditNote' ? 'credit_note' : 'invoice',
            sourceId: entry.referenceId,
          }}
          isRejected={false}
        />
      )}
      {isOpen && (
        <Button
          variant={needsReceipt ? 'text' : 'tonal'}
          icon="check"
          label={t('reviews.markReviewed')}
          onPress={markReviewed}
        />
      )}
    </Card>
  );
}
