import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/cards/Banner';
import { useServices } from '../../context/ServicesContext';
import type { PositionWarning } from '../../services/tracking/findDevicePosition';

export function PositionWarningBanner({ warning }: { warning: PositionWarning }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Banner
      tone="warning"
      icon="crosshairs-question"
      title={t(`tracking.pin.warnings.${warning}.title`)}
      message={t(`tracking.pin.warnings.${warning}.message`)}
      onPress={warning === 'no_access' ? links.openSystemSettings : undefined}
    />
  );
}
