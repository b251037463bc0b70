import { canReadReport, type ReportKind } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_PRESENTERS } from './presenters/reportPresenters';
import { Avatar } from '../../components/cards/Avatar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useProfile } from '../../context/SessionContext';
import { useOpenReport } from '../../hooks/reports/useOpenReport';

const SECTIONS: { name: 'sales' | 'money' | 'stock'; kinds: ReportKind[] }[] = [
  { name: 'sales', kinds: ['sales', 'visits', 'returns'] },
  { name: 'money', kinds: ['collections', 'receivables', 'margin', 'expenses'] },
  { name: 'stock', kinds: ['reconciliation', 'stock', 'lowStock'] },
];

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, isAdmin } = useProfile();
  const openReport = useOpenReport();
  return (
    <Screen title={t('navigation.menu.ReportList')} subtitle={isAdmin ? null : t('reports.ownFigures')}>
      <ScrollContent>
        {SECTIONS.map(({ name, kinds }) => (
          <Section key={name} title={t(`reports.sections.${name}`)}>
            <RowGroup>
              {kinds
                .filter((kind) => canReadReport(user.role, kind))
                .map((kind) => (
                  <ListRow
                    key={kind}
                    leading={<Avatar icon={REPORT_PRESENTERS[kind].icon} />}
                    title={t(`reports.kinds.${kind}.title`)}
                    subtitle={t(`reports.kinds.${kind}.description`)}
                    onPress={() => openReport(kind, REPORT_PRESENTERS[kind].defaultPreset)}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
