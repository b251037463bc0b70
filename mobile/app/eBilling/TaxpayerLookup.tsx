import { findTaxpayerEndpoint, type Taxpayer } from '@carreta/domain/api/eBilling';
import { normalizeTaxId } from '@carreta/domain/countries/taxId';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { OptionSheet } from '../../components/dialogs/OptionSheet';
import { useFindTaxpayer } from '../../hooks/eBilling/useHaciendaLookups';

interface TaxpayerLookupProps {
  /** As typed. */
  taxIdText: string;
  onFind(taxpayer: Taxpayer): void;
  /** Called with the main activity, and again when the user chooses another. */
  onSelectActivity(activityCode: string): void;
}

/** Fills a form from Hacienda's register of taxpayers. */
export function TaxpayerLookup({ taxIdText, onFind, onSelectActivity }: TaxpayerLookupProps): ReactElement {
  const { t } = useTranslation();
  const findTaxpayer = useFindTaxpayer();
  const [unknownTaxId, setUnknownTaxId] = useState<string | null>(null);
  const [activities, setActivities] = useState<Taxpayer['activities']>([]);
  const taxId = normalizeTaxId(taxIdText);

  async function lookUpTaxpayer(): Promise<void> {
    const taxpayer = await findTaxpayer(taxId);
    setUnknownTaxId(taxpayer ? null : taxId);
    if (taxpayer) {
      onFind(taxpayer);
      onSelectActivity(taxpayer.activities[0]?.code ?? '');
      setActivities(taxpayer.activities);
    }
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="card-search-outline"
        label={t('eBilling.lookup.action')}
        failureMessage={t('eBilling.lookup.failed')}
        isDisabled={!findTaxpayerEndpoint.input.safeParse({ taxId }).success}
        onPress={lookUpTaxpayer}
      />
      {unknownTaxId === taxId && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('eBilling.lookup.unknownTitle')}
          message={t('eBilling.lookup.unknownMessage')}
        />
      )}
      {activities.length > 1 && (
        <OptionSheet
          title={t('eBilling.lookup.chooseActivity')}
          options={activities.map(({ code, description }) => ({
            value: code,
            label: description,
            description: code,
          }))}
          value={activities[0]?.code ?? null}
          onSelect={onSelectActivity}
          onClose={() => setActivities([])}
        />
      )}
    </>
  );
}
