import { findPrintChannelIndex } from './channels';

const DEVICE_NAME = { serviceUuid: '1800', characteristicUuid: '2A00' };
const UNKNOWN = { serviceUuid: 'ABC0', characteristicUuid: 'ABC1' };

test.each(['2AF1', '00002af1-0000-1000-8000-00805f9b34fb'])(
  'prefers the known characteristic %s',
  characteristicUuid => {
    const known = { serviceUuid: '18F0', characteristicUuid };
    expect(findPrintChannelIndex([UNKNOWN, known])).toBe(1);
  },
);

test('otherwise takes the first channel outside the configuration services', () => {
  expect(findPrintChannelIndex([DEVICE_NAME, UNKNOWN])).toBe(1);
});

test('never takes the device name', () => {
  expect(findPrintChannelIndex([DEVICE_NAME])).toBe(-1);
});

test('takes the one channel of a classic link', () => {
  expect(
    findPrintChannelIndex([{ serviceUuid: '', characteristicUuid: '' }]),
  ).toBe(0);
});
