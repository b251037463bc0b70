import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/camera/usePhotos';
import { useColors } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Banner } from '../cards/Banner';
import { Icon, type IconName } from '../text/Icon';

interface PhotoProps {
  photoId: string | null;
  size?: number;
  /** Shown without a photo, and until it has been downloaded. */
  icon?: IconName;
}

/** A square thumbnail. */
export function Photo({ photoId, size = 44, icon = 'package-variant-closed' }: PhotoProps): ReactElement {
  const uri = usePhotoUri(photoId);
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { width: size, height: size, backgroundColor: useColors().primaryContainer }]}
    >
      {uri ? (
        <Image source={{ uri }} recyclingKey={photoId} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={size / 2} color="onPrimaryContainer" />
      )}
    </View>
  );
}

/** The whole photo at the screen's width, for a receipt that must be read. */
export function FullPhoto({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const uri = usePhotoUri(photoId);
  if (!uri) {
    return (
      <Banner
        tone="neutral"
        icon="image-outline"
        title={t('camera.photo')}
        message={t('camera.photoUnavailable')}
      />
    );
  }
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      alt={t('camera.photo')}
      accessibilityLabel={t('camera.photo')}
      style={[styles.full, { backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  full: { aspectRatio: 3 / 4, borderRadius: radius.control },
});
