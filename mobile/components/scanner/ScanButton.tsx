import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CameraPermissionNotice } from './CameraPermissionNotice';
import { Viewfinder } from './Viewfinder';
import { useServices } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { IconButton } from '../buttons/IconButton';
import { Button } from '../buttons/Button';
import { Banner } from '../cards/Banner';
import { Sheet } from '../dialogs/Sheet';

/** What a continuous scan shows below the camera's picture. */
export interface ScanFeedback {
  tone: 'success' | 'error';
  title: string;
  message?: string;
}

interface ScanButtonProps {
  /** Returning feedback keeps the scanner open for the next barcode. Otherwise it closes. */
  onScan(barcode: string): Promise<ScanFeedback | void> | ScanFeedback | void;
  /** On a tinted square, as beside a search field. */
  isTonal?: boolean;
}

function ScannerSheet({
  onScan,
  onClose,
}: Pick<ScanButtonProps, 'onScan'> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { status } = useCameraPermission();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);

  async function handleScan(barcode: string): Promise<void> {
    const newFeedback = await onScan(barcode);
    haptics.playFeedback(newFeedback?.tone ?? 'success');
    if (newFeedback) {
      setFeedback(newFeedback);
    } else {
      onClose();
    }
  }

  return (
    <Sheet title={t('camera.scan')} onClose={onClose}>
      {status === 'granted' ? (
        <Viewfinder onScan={(barcode) => void handleScan(barcode)} />
      ) : (
        <CameraPermissionNotice />
      )}
      {feedback && (
        <Banner
          {...feedback}
          icon={feedback.tone === 'success' ? 'check-circle-outline' : 'alert-circle-outline'}
        />
      )}
      {feedback && <Button label={t('common.done')} onPress={onClose} />}
    </Sheet>
  );
}

/** Opens the barcode scanner. It is hidden once the camera permission is denied. */
export function ScanButton({ onScan, isTonal }: ScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useCameraPermission();
  const [isOpen, setIsOpen] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {status && status !== 'denied' && (
        <IconButton
          icon="barcode-scan"
          label={t('camera.scan')}
          color="primary"
          isTonal={isTonal}
          onPress={openScanner}
        />
      )}
      {isOpen && <ScannerSheet onScan={onScan} onClose={() => setIsOpen(false)} />}
    </>
  );
}
