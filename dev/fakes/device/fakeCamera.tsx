import type {
  CameraService,
  PermissionStatus,
  ScannerViewProps,
} from '@carreta/mobile/services/device/cameraService';
import { createEmitter } from '@carreta/mobile/utils/emitter';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export interface CameraControls {
  /** The answer that the user gives to the next permission prompt. */
  setCameraAnswer(status: PermissionStatus): void;
  scanBarcode(barcode: string): void;
}

export function createFakeCamera(pickPhoto: CameraService['pickPhoto']): {
  service: CameraService;
  controls: CameraControls;
} {
  const barcodes = createEmitter<string>();
  let status: PermissionStatus = 'undetermined';
  let answer: PermissionStatus = 'granted';

  function ScannerView({ onBarcode }: ScannerViewProps): ReactElement {
    useEffect(() => barcodes.subscribe(onBarcode), [onBarcode]);
    return (
      <TextInput
        aria-label="Fake scanner"
        placeholder="Type a barcode, then Enter"
        placeholderTextColor="#B9C0C5"
        onSubmitEditing={(event) => onBarcode(event.nativeEvent.text)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    );
  }

  return {
    service: {
      getPermission: async () => status,
      requestPermission: async () => (status = answer),
      pickPhoto,
      ScannerView,
    },
    controls: {
      setCameraAnswer(newAnswer) {
        answer = newAnswer;
      },
      scanBarcode: barcodes.emit,
    },
  };
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    paddingBottom: 48,
    textAlign: 'center',
    fontFamily: 'Inter_400Regular',
    color: 'white',
    backgroundColor: '#272C2F',
  },
});
