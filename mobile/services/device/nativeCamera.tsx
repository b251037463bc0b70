import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraService, ScannerViewProps } from './cameraService';

const JPEG_QUALITY = 0.7;
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

function ScannerView({ isTorchOn, onBarcode }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onBarcode(data)}
    />
  );
}

async function resizePhoto({ uri, width, height }: ImagePickerAsset, maxSize: number): Promise<string> {
  const size =
    width >= height ? { width: Math.min(width || maxSize, maxSize) } : { height: Math.min(height, maxSize) };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  if (!base64) {
    throw new Error('saveAsync returned no base64 although the option was set');
  }
  return base64;
}

export const nativeCamera: CameraService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  async pickPhoto(source, maxSize) {
    const { assets } = await (source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync());
    return assets?.[0] ? resizePhoto(assets[0], maxSize) : null;
  },
  ScannerView,
};
