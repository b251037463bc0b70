import { MIN_CABYS_QUERY_LENGTH, type CabysEntry } from '@carreta/domain/api/eBilling';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { Sheet } from '../../components/dialogs/Sheet';
import { SearchField } from '../../components/forms/SearchField';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue';
import { useCabysSearch } from '../../hooks/eBilling/useHaciendaLookups';

const SEARCH_DELAY_MS = 400;

interface ResultsProps {
  query: string;
  onSelect(entry: CabysEntry): void;
}

function CabysResults({ query, onSelect }: ResultsProps): ReactElement {
  const { t } = useTranslation();
  const { data: entries, isError, refetch } = useCabysSearch(query);
  if (isError) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('eBilling.cabys.failedTitle')}
        message={t('eBilling.cabys.failedMessage')}
        onPress={() => refetch()}
      />
    );
  }
  if (!entries) {
    return <IconText icon="timer-sand" text={t('eBilling.cabys.searching')} />;
  }
  if (entries.length === 0) {
    return <Banner icon="magnify" title={t('common.noResults')} message={t('eBilling.cabys.hint')} />;
  }
  // Descriptions differ only in their last words, so they are shown whole.
  return (
    <Column gap="sm">
      {entries.map((entry) => (
        <Card key={entry.code} onPress={() => onSelect(entry)}>
          <AppText variant="bodyMedium">{entry.description}</AppText>
          <Row justify="space-between">
            <AppText variant="caption" color="onSurfaceVariant" isNumeric>
              {entry.code}
            </AppText>
            {entry.ivaRateId && <Badge tone="info" label={t(`catalog.ivaRates.${entry.ivaRateId}`)} />}
          </Row>
        </Card>
      ))}
    </Column>
  );
}

interface CabysSheetProps extends Pick<ResultsProps, 'onSelect'> {
  initialQuery: string;
  onClose(): void;
}

export function CabysSheet({ initialQuery, onSelect, onClose }: CabysSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialQuery);
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <Sheet title={t('eBilling.cabys.title')} subtitle={t('eBilling.cabys.subtitle')} onClose={onClose}>
      <SearchField placeholder={t('eBilling.cabys.placeholder')} value={text} onChange={setText} />
      {query.length < MIN_CABYS_QUERY_LENGTH ? (
        <IconText icon="lightbulb-outline" text={t('eBilling.cabys.hint')} />
      ) : (
        <CabysResults query={query} onSelect={onSelect} />
      )}
    </Sheet>
  );
}
