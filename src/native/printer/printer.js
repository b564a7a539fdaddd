import { fromByteArray } from 'base64-js';
import BluetoothPrinter from '../../../specs/NativeBluetoothPrinter';
import { PrinterError } from '../../printing/printerError';
import { createSerialQueue } from '../../sync/concurrency';
import { permissions, scanNeedsLocation } from '../permissions';
import { findPrintChannelIndex } from './channels';

const SCAN_DURATION_MS = 4000;
const CONNECT_TIMEOUT_MS = 12000;
const WRITE_TIMEOUT_MS = 10000;
/** A printer takes one connection, so an unused one would lock out colleagues who share it. */
const IDLE_TIMEOUT_MS = 10000;
/** A write can resolve while its bytes are in the phone's buffer, which closing the link discards. */
const DRAIN_BASE_MS = 500;
const DRAIN_BYTES_PER_MS = 8;
const MAX_DRAIN_MS = 10000;

function sleep(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

async function requirePermission() {
  // iOS answers `unavailable` while Bluetooth is off, which the native module reports precisely.
  const status = await permissions.request('bluetooth');
  if (status === 'denied' || status === 'blocked') {
    throw new PrinterError(
      'permission_denied',
      `Bluetooth permission is ${status}`,
    );
  }
}

function toPrinter({ transport, id, name }, isPaired) {
  return { address: `${transport}:${id}`, name: name || id, isPaired };
}

async function listPrinters() {
  await requirePermission();
  const paired = await BluetoothPrinter.listPaired();
  const canScan =
    !scanNeedsLocation() ||
    (await permissions.request('location')) === 'granted';
  const scanned = canScan ? await BluetoothPrinter.scan(SCAN_DURATION_MS) : [];
  // Beacons have no name, and a dual-mode printer answers the scan although it is paired.
  const nearby = scanned.filter(
    ({ id, name }) => name && !paired.some(device => device.id === id),
  );
  return [
    ...paired.map(device => toPrinter(device, true)),
    ...nearby.map(device => toPrinter(device, false)),
  ].sort((first, second) => first.name.localeCompare(second.name));
}

async function openLink(address) {
  await requirePermission();
  const separatorIndex = address.indexOf(':');
  const { channels, maxWriteLength } = await BluetoothPrinter.connect(
    address.slice(0, separatorIndex),
    address.slice(separatorIndex + 1),
    CONNECT_TIMEOUT_MS,
  );
  const channelIndex = findPrintChannelIndex(channels);
  if (channelIndex === -1) {
    await BluetoothPrinter.disconnect();
    throw new PrinterError(
      'unsupported',
      `${address} has no channel to print on`,
    );
  }
  return { channelIndex, maxWriteLength };
}

async function writeBytes(bytes, { channelIndex, maxWriteLength }) {
  for (let offset = 0; offset < bytes.length; offset += maxWriteLength) {
    const chunk = bytes.subarray(offset, offset + maxWriteLength);
    await BluetoothPrinter.write(
      channelIndex,
      fromByteArray(chunk),
      WRITE_TIMEOUT_MS,
    );
  }
  const drainMs = DRAIN_BASE_MS + bytes.length / DRAIN_BYTES_PER_MS;
  await sleep(Math.min(drainMs, MAX_DRAIN_MS));
  if (!(await BluetoothPrinter.isConnected())) {
    throw new PrinterError(
      'write_failed',
      'The link dropped after the last write',
    );
  }
}

/**
 * Creates `services.printer`. Each print uses up its connection: a socket to a printer that has
 * been switched off still accepts writes for a while, so an old one could fake a success.
 */
export function createPrinter() {
  const enqueue = createSerialQueue();
  let link = null;
  let idleTimer;

  function runPrinterTask(task) {
    return enqueue(task).catch(error => {
      throw new PrinterError(
        error.code ?? 'printer_unreachable',
        error.message,
        { cause: error },
      );
    });
  }

  function takeLink() {
    const openedLink = link;
    link = null;
    clearTimeout(idleTimer);
    return openedLink;
  }

  async function closeIdleLink() {
    takeLink();
    await BluetoothPrinter.disconnect();
  }

  return {
    list: () => runPrinterTask(listPrinters),

    connect: address =>
      runPrinterTask(async () => {
        takeLink();
        link = await openLink(address);
        idleTimer = setTimeout(closeIdleLink, IDLE_TIMEOUT_MS);
      }),

    /** The second argument, `widthMm`, is already encoded in `bytes`. */
    print: bytes =>
      runPrinterTask(async () => {
        const openedLink = takeLink();
        if (!openedLink) {
          throw new PrinterError(
            'printer_unreachable',
            'No printer is connected',
          );
        }
        try {
          await writeBytes(bytes, openedLink);
        } finally {
          await BluetoothPrinter.disconnect();
        }
      }),
  };
}
