const BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';

/** iOS abbreviates a 16-bit UUID, and Android does not. */
function expandUuid(uuid) {
  const lowerCase = uuid.toLowerCase();
  return uuid.length === 4 ? `0000${lowerCase}${BASE_UUID_SUFFIX}` : lowerCase;
}

/** The characteristics that common thermal printers take data on, in order of preference. */
const PRINT_CHARACTERISTICS = [
  '2af1',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'ff02',
  'ffe1',
].map(expandUuid);

/** Generic Access, Generic Attribute and Device Information: a write there changes the device itself. */
const CONFIGURATION_SERVICES = ['1800', '1801', '180a'].map(expandUuid);

/**
 * @param {import('../../../specs/NativeBluetoothPrinter').Channel[]} channels
 * @returns {number} The index of the channel to print on, or -1.
 */
export function findPrintChannelIndex(channels) {
  const uuids = channels.map(channel => expandUuid(channel.characteristicUuid));
  const knownUuid = PRINT_CHARACTERISTICS.find(uuid => uuids.includes(uuid));
  if (knownUuid) {
    return uuids.indexOf(knownUuid);
  }
  return channels.findIndex(
    channel =>
      !CONFIGURATION_SERVICES.includes(expandUuid(channel.serviceUuid)),
  );
}
