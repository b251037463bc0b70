import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepProps } from './StepScreen';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { Select } from '../../../components/forms/Select';
import { StockCountList } from '../../routeRuns/StockCountList';
import { SectionHeader } from '../../../components/layout/Section';

function UnloadFields({ form: { preview, draft, updateDraft } }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [firstWarehouse] = preview.warehouses;
  if (!firstWarehouse) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('settlements.stock.destination')} />
      <SegmentedControl
        label={t('settlements.stock.destination')}
        options={[
          { value: 'keep', label: t('settlements.stock.keep') },
          { value: 'unload', label: t('settlements.stock.unload') },
        ]}
        value={draft.unloadWarehouseId === null ? 'keep' : 'unload'}
        onChange={(choice) =>
          updateDraft({ unloadWarehouseId: choice === 'keep' ? null : firstWarehouse.id })
        }
      />
      {draft.unloadWarehouseId !== null && (
        <Select
          label={t('settlements.stock.warehouse')}
          options={preview.warehouses.map((warehouse) => ({ value: warehouse.id, label: warehouse.name }))}
          value={draft.unloadWarehouseId}
          onChange={(unloadWarehouseId) => updateDraft({ unloadWarehouseId })}
        />
      )}
    </>
  );
}

export function StockStep({ form }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { preview, draft, updateDraft } = form;
  return (
    <StepScreen
      form={form}
      action={{ label: t('common.continue'), onPress: () => updateDraft({ step: 'cash' }) }}
    >
      <StockCountList
        expectedStock={preview.expectedStock}
        countedQuantities={draft.countedQuantities}
        header={
          <>
            <UnloadFields form={form} />
            <SectionHeader title={t('settlements.stock.count')} />
          </>
        }
        onChange={(countedQuantities) => updateDraft({ countedQuantities })}
      />
    </StepScreen>
  );
}
