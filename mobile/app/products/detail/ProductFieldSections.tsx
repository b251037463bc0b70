import { getIvaRateId } from '@carreta/domain/countries/ivaRates';
import { addTax } from '@carreta/domain/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/cards/Card';
import { DetailRow } from '../../../components/cards/DetailRow';
import { Section } from '../../../components/layout/Section';
import { useProfile } from '../../../context/SessionContext';
import { useFormatters } from '../../../hooks/core/useFormatters';
import type { ProductOverview } from '../../../services/queries/catalogQueries';
import type { StockedProduct } from '../../../services/queries/stockQueries';
import { MarginBanner } from '../MarginBanner';

export function PriceSection({ product }: { product: StockedProduct }): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { formatUnitPrice, formatPercent } = useFormatters();
  const { price, unitCost, taxPercent } = product;
  const taxText =
    company.country === 'CR' ? t(`catalog.ivaRates.${getIvaRateId(product)}`) : formatPercent(taxPercent);
  return (
    <Section title={t('catalog.form.priceSection')}>
      <Card>
        <DetailRow label={t('catalog.fields.price')} value={formatUnitPrice(price)} />
        <DetailRow label={t('catalog.fields.tax')} value={taxText} />
        <DetailRow
          label={t('catalog.fields.priceWithTax')}
          value={formatUnitPrice(addTax(price, taxPercent))}
        />
        <DetailRow label={t('catalog.fields.unitCost')} value={formatUnitPrice(unitCost)} />
      </Card>
      <MarginBanner price={price} unitCost={unitCost} />
    </Section>
  );
}

export function DetailsSection({
  overview: { product, categoryName },
}: {
  overview: ProductOverview;
}): ReactElement {
  const { t } = useTranslation();
  const rows = [
    { label: t('common.fields.name'), value: product.name },
    { label: t('catalog.fields.sku'), value: product.sku },
    { label: t('catalog.fields.category'), value: categoryName },
    { label: t('catalog.fields.barcode'), value: product.barcode },
    { label: t('catalog.fields.caseSize'), value: product.caseSize },
    { label: t('catalog.fields.caseBarcode'), value: product.caseBarcode },
    { label: t('catalog.fields.cabys'), value: product.cabys },
  ];
  return (
    <Section title={t('catalog.detail.details')}>
      <Card>
        {rows.map(
          ({ label, value }) =>
            value !== null && <DetailRow key={label} label={label} value={String(value)} />,
        )}
      </Card>
    </Section>
  );
}
