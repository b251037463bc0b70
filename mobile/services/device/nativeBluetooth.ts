import { PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import BluetoothClassic from 'react-native-bluetooth-classic';
import { selectPrintCharacteristic } from './printCharacteristic';
import { PrinterError, type BluetoothPrinter } from './printerService';

const SCAN_DURATION_MS = 4_000;
/** iOS never gives up on a connection attempt by itself. */
const CONNECTION_TIMEOUT_MS = 10_000;
/** Disconnecting discards the bytes that the printer has not read yet. */
const DRAIN_DELAY_MS = 1_500;
const ANDROID_12_API_LEVEL = 31;

function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function requestAndroidPermissions(): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const permissions =
    Number(Platform.Version) >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

/** On iOS the state is unknown until the user has answered the permission prompt. */
function waitForKnownState(): Promise<BleState> {
  return new Promise((resolve, reject) => {
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    function handleState(state: BleState): void {
      if (state !== BleState.Unknown) {
        subscription.remove();
        resolve(state);
      }
    }
    BleManager.checkState().then(handleState, reject);
  });
}

async function prepareBluetooth(): Promise<void> {
  if (Platform.OS === 'android' && !(await requestAndroidPermissions())) {
    throw new PrinterError('permission_denied');
  }
  if (!(await BleManager.isStarted())) {
    await BleManager.start({ showAlert: false });
  }
  const state = await waitForKnownState();
  if (state !== BleState.On) {
    throw new PrinterError(state === BleState.Unauthorized ? 'permission_denied' : 'bluetooth_off');
  }
}

/** Lists Android's paired devices, then the Bluetooth LE devices in range. */
export async function findBluetoothPrinters(): Promise<BluetoothPrinter[]> {
  await prepareBluetooth();
  const pairedDevices = Platform.OS === 'android' ? await BluetoothClassic.getBondedDevices() : [];
  const printers = pairedDevices.map(({ address, name }): BluetoothPrinter => ({
    id: address,
    name,
    transport: 'classic',
  }));

  await BleManager.scan();
  await waitMilliseconds(SCAN_DURATION_MS);
  await BleManager.stopScan();
  for (const { id, name } of await BleManager.getDiscoveredPeripherals()) {
    if (name && !printers.some((printer) => printer.id === id)) {
      printers.push({ id, name, transport: 'lowEnergy' });
    }
  }
  return printers;
}

async function sendOverClassic(address: string, bytes: Uint8Array): Promise<void> {
  const device = await BluetoothClassic.connectToDevice(address);
  try {
    await device.write(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''), 'latin1');
    await waitMilliseconds(DRAIN_DELAY_MS);
  } finally {
    await device.disconnect();
  }
}

async function sendOverLowEnergy(id: string, bytes: Uint8Array): Promise<void> {
  try {
    const isConnected = await Promise.race([
      BleManager.connect(id).then(() => true),
      waitMilliseconds(CONNECTION_TIMEOUT_MS),
    ]);
    const target =
      isConnected && selectPrintCharacteristic((await BleManager.retrieveServices(id)).characteristics ?? []);
    if (!target) {
      throw new Error(`peripheral "${id}" is not connected or has no writable characteristic`);
    }
    await BleManager[target.writeMethod](id, target.service, target.characteristic, Array.from(bytes));
    await waitMilliseconds(DRAIN_DELAY_MS);
  } finally {
    await BleManager.disconnect(id);
  }
}

export async function sendToBluetoothPrinter(
  { id, transport }: BluetoothPrinter,
  bytes: Uint8Array,
): Promise<void> {
  await prepareBluetooth();
  try {
    await (transport === 'classic' ? sendOverClassic(id, bytes) : sendOverLowEnergy(id, bytes));
  } catch (cause) {
    throw new PrinterError('unreachable', { cause });
  }
}
