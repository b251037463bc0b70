import type { CameraService } from '@carreta/mobile/services/device/cameraService';

const RECEIPT_LINES = [
  'SERVICENTRO EL CRUCE',
  '',
  'Diesel      28.30 L',
  'Precio/L        530',
  '-------------------',
  'TOTAL        15,000',
];

/** Stands in for the camera and the gallery with a drawn fuel receipt. */
export const drawSamplePhoto: CameraService['pickPhoto'] = async (_source, maxSize) => {
  const canvas = Object.assign(document.createElement('canvas'), { width: maxSize * 0.75, height: maxSize });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas.getContext("2d") returned null');
  }
  context.scale(maxSize / 400, maxSize / 400);
  context.fillStyle = '#6B5B4B';
  context.fillRect(0, 0, 300, 400);
  context.fillStyle = '#FBFAF6';
  context.fillRect(45, 40, 210, 320);
  context.fillStyle = '#333333';
  context.font = '14px monospace';
  RECEIPT_LINES.forEach((line, index) => context.fillText(line, 66, 100 + index * 28));
  return canvas.toDataURL('image/jpeg', 0.7).replace('data:image/jpeg;base64,', '');
};
