import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { createScanFilter } from '../../utils/scanFilter';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

export function Viewfinder({ onScan }: { onScan(barcode: string): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { camera, runtime } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [acceptScan] = useState(createScanFilter);

  function handleBarcode(barcode: string): void {
    if (acceptScan(barcode, runtime.getTime().getTime())) {
      onScan(barcode);
    }
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.scrim }]}>
      <camera.ScannerView isTorchOn={isTorchOn} onBarcode={handleBarcode} />
      <View style={[styles.target, { borderColor: colors.onHero }]} />
      <Row style={[styles.toolbar, { backgroundColor: colors.scrim }]}>
        <AppText variant="caption" color="onHero" isFlexible>
          {t('camera.aim')}
        </AppText>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          color={isTorchOn ? 'markYellow' : 'onHero'}
          label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: 280, borderRadius: radius.control, overflow: 'hidden' },
  target: {
    flex: 1,
    marginHorizontal: spacing.xxxl,
    marginVertical: 48,
    borderRadius: radius.control,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  toolbar: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
