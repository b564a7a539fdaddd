/**
 * Bluetooth transport for one printer at a time. Calls run in order, off the main thread, and
 * reject with a `PrinterErrorCode` (src/printing/printerError.js) as `code`.
 *
 * @flow strict-local
 */

import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type Device = {
  /** `classic` or `ble`. */
  transport: string,
  /** A MAC address on Android; a peripheral UUID or an accessory's serial number on iOS. */
  id: string,
  /** Empty if the device announces no name. */
  name: string,
};

/** A writable GATT characteristic. A classic link has one channel, with empty UUIDs. */
export type Channel = {
  serviceUuid: string,
  characteristicUuid: string,
};

export type Link = {
  maxWriteLength: number,
  channels: Array<Channel>,
};

export interface Spec extends TurboModule {
  /** Bonded devices on Android; connected MFi accessories on iOS. */
  listPaired(): Promise<Array<Device>>;
  /** The BLE devices that advertise within `durationMs`. */
  scan(durationMs: number): Promise<Array<Device>>;
  /** Closes any open link first. */
  connect(
    transport: string,
    deviceId: string,
    timeoutMs: number,
  ): Promise<Link>;
  /** Sends at most `maxWriteLength` bytes, and resolves when the link can take more. */
  write(channelIndex: number, base64: string, timeoutMs: number): Promise<void>;
  isConnected(): Promise<boolean>;
  disconnect(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BluetoothPrinter');
