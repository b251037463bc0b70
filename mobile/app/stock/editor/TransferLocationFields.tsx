import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../../components/forms/Select';
import { Column, Row } from '../../../components/layout/Row';
import { Icon } from '../../../components/text/Icon';
import type { TransferLocations, TransferSelection } from '../../../hooks/stock/transferLocations';
import type { StockLocation } from '../../../services/queries/stockQueries';
import { useIsNarrowLayout } from '../../../hooks/core/useIsNarrowLayout';

/** On a narrower screen, the two fields and their arrow do not fit in one row. */
const MIN_ROW_SCREEN_WIDTH = 375;

interface TransferLocationFieldsProps extends TransferLocations {
  locations: readonly StockLocation[];
  onChange(selection: TransferSelection): void;
}

/** Choosing the location that the other field holds swaps the two. */
export function TransferLocationFields({
  locations,
  source,
  destination,
  onChange,
}: TransferLocationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const options = locations.map((location) => ({ value: location.id, label: location.name }));
  const isStacked = useIsNarrowLayout(MIN_ROW_SCREEN_WIDTH);
  const sourceField = (
    <Select
      label={t('stock.transfer.from')}
      options={options}
      value={source.id}
      isFlexible={!isStacked}
      onChange={(id) =>
        onChange({ fromLocationId: id, toLocationId: id === destination.id ? source.id : destination.id })
      }
    />
  );
  const destinationField = (
    <Select
      label={t('stock.transfer.to')}
      options={options}
      value={destination.id}
      isFlexible={!isStacked}
      onChange={(id) =>
        onChange({ fromLocationId: id === source.id ? destination.id : source.id, toLocationId: id })
      }
    />
  );
  if (isStacked) {
    return (
      <Column>
        {sourceField}
        {destinationField}
      </Column>
    );
  }
  return (
    <Row>
      {sourceField}
      <Icon name="arrow-right" size={20} />
      {destinationField}
    </Row>
  );
}
