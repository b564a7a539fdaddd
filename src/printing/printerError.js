/**
 * @typedef {'bluetooth_off' | 'permission_denied' | 'printer_unreachable' | 'write_failed' | 'unsupported'} PrinterErrorCode
 */

/** A failure of `services.printer`. */
export class PrinterError extends Error {
  /** @param {PrinterErrorCode} code */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'PrinterError';
    this.code = code;
  }
}
