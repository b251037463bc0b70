import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { PrinterFailure } from '../../services/device/printerService';
import { Button } from '../buttons/Button';
import { Banner } from '../cards/Banner';

export function PrinterFailureNotice({ failure }: { failure: PrinterFailure }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <>
      <Banner
        tone="warning"
        icon="printer-off-outline"
        title={t(`printing.failures.${failure}.title`)}
        message={t(`printing.failures.${failure}.message`)}
      />
      {failure === 'permission_denied' && (
        <Button variant="tonal" label={t('common.openSettings')} onPress={links.openSystemSettings} />
      )}
    </>
  );
}
