import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/cards/Banner';
import { Sheet } from '../../components/dialogs/Sheet';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useExportArchive } from '../../hooks/eBilling/useEBillingSetup';

function addMonths(date: string, monthCount: number): string {
  return dayjs(date).add(monthCount, 'month').format('YYYY-MM');
}

export function ArchiveSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const exportArchive = useExportArchive();
  const currentMonth = addMonths(useProfile().today, 0);
  const [month, setMonth] = useState(currentMonth);
  const [emptyMonth, setEmptyMonth] = useState<string | null>(null);

  async function exportMonth(): Promise<void> {
    if (await exportArchive(month)) {
      onClose();
    } else {
      setEmptyMonth(month);
    }
  }

  return (
    <Sheet title={t('eBilling.archive.title')} subtitle={t('eBilling.archive.message')} onClose={onClose}>
      <Row>
        <IconButton
          isTonal
          icon="chevron-left"
          label={t('eBilling.archive.previous')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="title" align="center" isFlexible>
          {formatMonth(month)}
        </AppText>
        <IconButton
          isTonal
          icon="chevron-right"
          label={t('eBilling.archive.next')}
          isDisabled={month === currentMonth}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      {emptyMonth === month && <Banner icon="information-outline" title={t('eBilling.archive.empty')} />}
      <Button icon="export-variant" label={t('eBilling.archive.submit')} onPress={exportMonth} />
    </Sheet>
  );
}
