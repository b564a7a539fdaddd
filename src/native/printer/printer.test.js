import { Platform } from 'react-native';
import { nativeModules } from '../../../test/fakes/nativeModules';
import { createPrinter } from './printer';

const { BluetoothPrinter, RNPermissions } = nativeModules;

const ADDRESS = 'ble:00:11:22:33:44:55';
const TICKET = Uint8Array.from({ length: 1000 }, (_, index) => index % 251);
const PRINT_CHANNEL = { serviceUuid: '18F0', characteristicUuid: '2AF1' };

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

/** A BLE printer that refuses an overlong or overlapping write, and drops after `capacity` bytes. */
function attachPrinter({ maxWriteLength = 20, capacity = Infinity } = {}) {
  const receivedBytes = [];
  let isWriting = false;
  BluetoothPrinter.connect.mockResolvedValue({
    maxWriteLength,
    channels: [PRINT_CHANNEL],
  });
  BluetoothPrinter.isConnected.mockResolvedValue(true);
  BluetoothPrinter.write.mockImplementation(async (_channelIndex, base64) => {
    const chunk = Buffer.from(base64, 'base64');
    if (
      isWriting ||
      chunk.length > maxWriteLength ||
      receivedBytes.length >= capacity
    ) {
      throw createNativeError('write_failed');
    }
    isWriting = true;
    await new Promise(resolve => setTimeout(resolve, 10));
    receivedBytes.push(...chunk);
    isWriting = false;
  });
  return receivedBytes;
}

/** Resolves to the error of the print, or undefined. */
async function printTicket(printer = createPrinter()) {
  const outcome = printer
    .connect(ADDRESS)
    .then(() => printer.print(TICKET, 58))
    .catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  RNPermissions.request.mockResolvedValue('granted');
  BluetoothPrinter.listPaired.mockResolvedValue([]);
  BluetoothPrinter.scan.mockResolvedValue([]);
});

afterEach(() => jest.restoreAllMocks());

test.each([20, 182, 237])(
  'the bytes arrive whole and in order at %d bytes a write',
  async maxWriteLength => {
    const receivedBytes = attachPrinter({ maxWriteLength });
    expect(await printTicket()).toBeUndefined();
    expect(Uint8Array.from(receivedBytes)).toEqual(TICKET);
  },
);

test('a link that drops halfway fails the print', async () => {
  attachPrinter({ capacity: TICKET.length / 2 });
  expect(await printTicket()).toMatchObject({
    name: 'PrinterError',
    code: 'write_failed',
  });
});

test('a link that drops while the last bytes are buffered fails the print', async () => {
  attachPrinter();
  BluetoothPrinter.isConnected.mockResolvedValue(false);
  expect(await printTicket()).toMatchObject({ code: 'write_failed' });
});

test('a retry after a drop sends the ticket from its start', async () => {
  const printer = createPrinter();
  attachPrinter({ capacity: 100 });
  await printTicket(printer);

  const receivedBytes = attachPrinter();
  await printTicket(printer);

  expect(Uint8Array.from(receivedBytes)).toEqual(TICKET);
});

test('an address is split into its transport and device ID', async () => {
  attachPrinter();
  await printTicket();
  expect(BluetoothPrinter.connect).toHaveBeenCalledWith(
    'ble',
    '00:11:22:33:44:55',
    expect.any(Number),
  );
});

test('a print closes its link', async () => {
  attachPrinter();
  await printTicket();
  expect(BluetoothPrinter.disconnect).toHaveBeenCalledTimes(1);
});

test('an unused link closes after the idle timeout', async () => {
  attachPrinter();
  await createPrinter().connect(ADDRESS);
  expect(BluetoothPrinter.disconnect).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();

  expect(BluetoothPrinter.disconnect).toHaveBeenCalledTimes(1);
});

test('a print without a link fails', async () => {
  await expect(createPrinter().print(TICKET, 58)).rejects.toMatchObject({
    code: 'printer_unreachable',
  });
});

test.each(['bluetooth_off', 'printer_unreachable', 'permission_denied'])(
  'the native error %s keeps its code',
  async code => {
    BluetoothPrinter.connect.mockRejectedValue(createNativeError(code));
    expect(await printTicket()).toMatchObject({ name: 'PrinterError', code });
  },
);

test('a device with nothing to write to is unsupported', async () => {
  BluetoothPrinter.connect.mockResolvedValue({
    maxWriteLength: 20,
    channels: [],
  });
  expect(await printTicket()).toMatchObject({ code: 'unsupported' });
});

test.each(['denied', 'blocked'])(
  'a %s permission fails the search',
  async status => {
    RNPermissions.request.mockResolvedValue(status);
    await expect(createPrinter().list()).rejects.toMatchObject({
      code: 'permission_denied',
    });
  },
);

test('a permission revoked after one print fails the next', async () => {
  const printer = createPrinter();
  attachPrinter();
  await printTicket(printer);

  RNPermissions.request.mockResolvedValue('blocked');

  expect(await printTicket(printer)).toMatchObject({
    code: 'permission_denied',
  });
});

test('Android 11 without the location permission still lists paired printers', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  RNPermissions.request.mockResolvedValue('denied');
  BluetoothPrinter.listPaired.mockResolvedValue([
    { transport: 'classic', id: 'AA', name: 'MTP-58' },
  ]);

  expect(await createPrinter().list()).toMatchObject([{ name: 'MTP-58' }]);
  expect(BluetoothPrinter.scan).not.toHaveBeenCalled();
});

test('iOS finds a BLE printer when it lists no classic one', async () => {
  BluetoothPrinter.scan.mockResolvedValue([
    { transport: 'ble', id: 'A1B2', name: 'PT-210' },
  ]);
  expect(await createPrinter().list()).toEqual([
    { address: 'ble:A1B2', name: 'PT-210', isPaired: false },
  ]);
});

test('the list leaves out unnamed devices and the BLE side of a paired printer', async () => {
  BluetoothPrinter.listPaired.mockResolvedValue([
    { transport: 'classic', id: 'AA', name: 'MTP-58' },
  ]);
  BluetoothPrinter.scan.mockResolvedValue([
    { transport: 'ble', id: 'AA', name: 'MTP-58' },
    { transport: 'ble', id: 'BB', name: '' },
  ]);
  expect(await createPrinter().list()).toEqual([
    { address: 'classic:AA', name: 'MTP-58', isPaired: true },
  ]);
});
