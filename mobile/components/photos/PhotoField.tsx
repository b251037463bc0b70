import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Photo } from './Photo';
import { useFeedback } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { useAddPhoto } from '../../hooks/camera/usePhotos';
import { Touchable } from '../buttons/Touchable';
import { Sheet } from '../dialogs/Sheet';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { CameraPermissionNotice } from '../scanner/CameraPermissionNotice';

/** The longer side in pixels. A receipt must stay legible, while a product is only a thumbnail. */
const MAX_SIZES = { product: 400, receipt: 1400 };

interface PhotoFieldProps {
  purpose: keyof typeof MAX_SIZES;
  photoId: string | null;
  /** With a label the field is a full-width row; without one, a square as high as a text field. */
  label?: string;
  onChange(photoId: string | null): void;
}

function PhotoSourceSheet({
  purpose,
  photoId,
  onChange,
  onClose,
}: PhotoFieldProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { showError } = useFeedback();
  const { status, requestPermission } = useCameraPermission();
  const addPhoto = useAddPhoto();

  function selectPhoto(id: string | null): void {
    onChange(id);
    onClose();
  }

  async function pickPhoto(source: 'camera' | 'library'): Promise<void> {
    if (source === 'camera' && (await requestPermission()) !== 'granted') {
      return;
    }
    const base64 = await camera.pickPhoto(source, MAX_SIZES[purpose]);
    if (base64 === null) {
      return;
    }
    const result = await addPhoto(base64);
    if (result.ok) {
      selectPhoto(result.value);
    } else {
      showError(t('camera.photoTooLarge'));
    }
  }

  return (
    <Sheet
      title={t('camera.photo')}
      subtitle={status === 'undetermined' ? t('camera.permissionMessage') : undefined}
      onClose={onClose}
    >
      <RowGroup>
        {status !== 'denied' && (
          <ListRow icon="camera-outline" title={t('camera.takePhoto')} onPress={() => pickPhoto('camera')} />
        )}
        <ListRow icon="image-outline" title={t('camera.choosePhoto')} onPress={() => pickPhoto('library')} />
        {photoId !== null && (
          <ListRow
            icon="delete-outline"
            title={t('camera.removePhoto')}
            hasChevron={false}
            onPress={() => selectPhoto(null)}
          />
        )}
      </RowGroup>
      {status === 'denied' && <CameraPermissionNotice />}
    </Sheet>
  );
}

export function PhotoField(props: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoId, label } = props;
  const [isOpen, setIsOpen] = useState(false);
  const actionLabel = photoId === null ? t('camera.addPhoto') : t('camera.changePhoto');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {label === undefined ? (
        <Touchable aria-label={actionLabel} onPress={openSheet}>
          <Photo photoId={photoId} size={56} icon="camera-plus-outline" />
        </Touchable>
      ) : (
        <RowGroup>
          <ListRow
            leading={<Photo photoId={photoId} icon="camera-plus-outline" />}
            title={label}
            subtitle={actionLabel}
            onPress={openSheet}
          />
        </RowGroup>
      )}
      {isOpen && <PhotoSourceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
