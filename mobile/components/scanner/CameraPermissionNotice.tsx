import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { Button } from '../buttons/Button';
import { Banner } from '../cards/Banner';

/** Explains the camera before the system asks for it, and leads to the settings after a denial. */
export function CameraPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { status, requestPermission } = useCameraPermission();
  if (status === 'undetermined') {
    return (
      <>
        <Banner
          icon="camera-outline"
          title={t('camera.permissionTitle')}
          message={t('camera.permissionMessage')}
        />
        <Button label={t('common.continue')} onPress={requestPermission} />
      </>
    );
  }
  if (status === 'denied') {
    return (
      <>
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
        />
        <Button variant="tonal" label={t('common.openSettings')} onPress={links.openSystemSettings} />
      </>
    );
  }
  return null;
}
