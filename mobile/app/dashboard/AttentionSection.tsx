import type { Figures } from '@carreta/domain/reports/figures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttentionItems } from './useAttentionItems';
import { Avatar } from '../../components/cards/Avatar';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';

export function AttentionSection({ receivables }: { receivables: Figures }): ReactElement {
  const { t } = useTranslation();
  const items = useAttentionItems(receivables);
  return (
    <Section title={t('dashboard.attention.title')}>
      <RowGroup>
        {items.map(({ icon, tone, title, subtitle, onPress }) => (
          <ListRow
            key={title}
            leading={<Avatar icon={icon} tone={tone} />}
            title={title}
            subtitle={subtitle}
            onPress={onPress}
          />
        ))}
        {items.length === 0 && (
          <ListRow
            leading={<Avatar icon="check" tone="success" />}
            title={t('dashboard.attention.emptyTitle')}
            subtitle={t('dashboard.attention.emptyMessage')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
