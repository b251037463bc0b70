import { expect, test } from 'vitest';
import { selectPrintCharacteristic } from './printCharacteristic';

test("skips the device's writable name", () => {
  const deviceName = { service: '1800', characteristic: '2a00', properties: { Write: 'Write' } };
  const printData = { service: '18f0', characteristic: '2af1', properties: { Write: 'Write' } };

  expect(selectPrintCharacteristic([deviceName, printData]).characteristic).toBe('2af1');
});

test('writes without response when the printer offers nothing else', () => {
  const printData = {
    service: '18F0',
    characteristic: '2AF1',
    properties: { WriteWithoutResponse: 'WriteWithoutResponse' },
  };

  expect(selectPrintCharacteristic([printData]).writeMethod).toBe('writeWithoutResponse');
});
