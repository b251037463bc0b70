import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepProps } from './StepScreen';
import { Avatar } from '../../../components/cards/Avatar';
import { Banner } from '../../../components/cards/Banner';
import { Select } from '../../../components/forms/Select';
import { SectionHeader } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { VirtualList } from '../../../components/lists/VirtualList';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { buildReasonOptions } from '../../visits/VisitReasonSheet';
import { StopTotalsCard } from '../SettlementSections';

export function StopsStep({ form }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { preview, draft, updateDraft } = form;
  const pendingStops = preview.stops.filter((stop) => stop.status === 'pending');
  const header = (
    <>
      <StopTotalsCard summary={preview} />
      <Banner
        tone="warning"
        icon="map-marker-alert-outline"
        title={t('settlements.form.pendingStops', { count: pendingStops.length })}
        message={t('settlements.form.pendingStopsMessage')}
      />
      <Select
        label={t('common.fields.reason')}
        options={buildReasonOptions(t, 'skipped')}
        value={draft.skipReason}
        onChange={(skipReason) => updateDraft({ skipReason })}
      />
      <SectionHeader title={t('settlements.form.notVisited')} />
    </>
  );
  return (
    <StepScreen
      form={form}
      action={{ label: t('common.continue'), onPress: () => updateDraft({ step: 'stock' }) }}
    >
      <VirtualList
        items={pendingStops}
        header={header}
        emptyState={null}
        renderItem={(stop) => (
          <ListRow
            leading={<Avatar text={String(stop.stopNumber)} tone="neutral" />}
            title={stop.name}
            subtitle={stop.address}
            onPress={() => navigation.navigate('Visit', { customerId: stop.id })}
          />
        )}
      />
    </StepScreen>
  );
}
