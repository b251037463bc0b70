import type { Coordinates } from '@carreta/domain/models/tracking';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PositionWarningBanner } from './PositionWarningBanner';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { FieldFrame, FieldMessage } from '../../components/forms/FieldFrame';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import type { CustomerFormOutput, CustomerFormValues } from '../../hooks/customers/customerFormSchema';
import { useDevicePosition } from '../../hooks/maps/useDevicePosition';

interface PinFieldProps {
  form: UseFormReturn<CustomerFormValues, unknown, CustomerFormOutput>;
  /** The latest result of the PinPicker screen. */
  pickedPin: Coordinates | undefined;
}

export function PinField({ form: { control, setValue }, pickedPin }: PinFieldProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const navigation = useAppNavigation();
  const [latitude, longitude] = useWatch({ control, name: ['latitude', 'longitude'] });
  const pin = latitude === null || longitude === null ? null : { latitude, longitude };

  const setPin = useCallback(
    (newPin: Coordinates | null) => {
      setValue('latitude', newPin?.latitude ?? null, { shouldDirty: true });
      setValue('longitude', newPin?.longitude ?? null, { shouldDirty: true });
    },
    [setValue],
  );
  const { warning, clearWarning, requestPosition } = useDevicePosition(setPin);

  useEffect(() => {
    if (pickedPin) {
      setPin(pickedPin);
    }
  }, [pickedPin, setPin]);

  function openPicker(): void {
    clearWarning();
    navigation.navigate('PinPicker', { pin });
  }

  return (
    <Column gap="sm">
      <FieldFrame
        label={t('tracking.pin.label')}
        icon={pin ? 'map-marker-check-outline' : 'map-marker-outline'}
        trailing={
          pin && (
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t('tracking.pin.remove')}
              onPress={() => setPin(null)}
            />
          )
        }
      >
        <AppText color={pin ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={1}>
          {pin ? `${pin.latitude.toFixed(5)}, ${pin.longitude.toFixed(5)}` : t('tracking.pin.none')}
        </AppText>
      </FieldFrame>
      <Row>
        <Button
          variant="tonal"
          icon="crosshairs-gps"
          label={t('tracking.pin.useLocation')}
          onPress={requestPosition}
          isFlexible
        />
        {MapView && (
          <IconButton icon="map-outline" label={t('tracking.pin.adjust')} onPress={openPicker} isTonal />
        )}
      </Row>
      {warning && <PositionWarningBanner warning={warning} />}
      {!warning && !pin && <FieldMessage hint={t('tracking.pin.hint')} />}
    </Column>
  );
}
