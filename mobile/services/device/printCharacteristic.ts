import type { Characteristic } from 'react-native-ble-manager';

/** Generic Access, Generic Attribute and Device Information, in short or full form. */
const STANDARD_SERVICE_PATTERN = /^(0000)?180[01a](-|$)/i;

/** Thermal printers share no standard service, so the first writable vendor characteristic takes the data. */
export function selectPrintCharacteristic(
  characteristics: readonly Characteristic[],
): (Characteristic & { writeMethod: 'write' | 'writeWithoutResponse' }) | null {
  for (const candidate of characteristics.filter(({ service }) => !STANDARD_SERVICE_PATTERN.test(service))) {
    if (candidate.properties.Write) {
      return { ...candidate, writeMethod: 'write' };
    }
    if (candidate.properties.WriteWithoutResponse) {
      return { ...candidate, writeMethod: 'writeWithoutResponse' };
    }
  }
  return null;
}
