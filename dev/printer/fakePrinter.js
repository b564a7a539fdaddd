import { PrinterError } from '../../src/printing/printerError';
import { decodeEscPos, extractText } from './decodeEscPos';
import { drawPaper } from './drawPaper';

const FAKE_PRINTERS = [
  { address: 'classic:00:11:22:33:44:58', name: 'MTP-58', isPaired: true },
  { address: 'classic:00:11:22:33:44:80', name: 'RPP-80', isPaired: true },
  { address: 'ble:00:11:22:33:44:21', name: 'PT-210', isPaired: false },
];

const BLUETOOTH_FAILURES = [
  'bluetooth_off',
  'permission_denied',
  'unsupported',
];
const CONNECT_FAILURES = [...BLUETOOTH_FAILURES, 'printer_unreachable'];
const PRINT_FAILURES = [...CONNECT_FAILURES, 'write_failed'];

/** A `services.printer` that records what it prints and fails on demand. */
export function createFakePrinter() {
  const listeners = new Set();
  let jobs = [];
  let failure = null;
  let isConnected = false;

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  function throwOnFailure(codes) {
    if (codes.includes(failure)) {
      isConnected = false;
      throw new PrinterError(failure, `Fake printer failure: ${failure}`);
    }
  }

  return {
    async list() {
      throwOnFailure(BLUETOOTH_FAILURES);
      return FAKE_PRINTERS;
    },

    async connect(address) {
      throwOnFailure(CONNECT_FAILURES);
      isConnected = FAKE_PRINTERS.some(printer => printer.address === address);
      if (!isConnected) {
        throw new PrinterError(
          'printer_unreachable',
          `No printer at ${address}`,
        );
      }
    },

    /** Like the real printer, each print uses up its connection. */
    async print(bytes, widthMm) {
      throwOnFailure(PRINT_FAILURES);
      if (!isConnected) {
        throw new PrinterError(
          'printer_unreachable',
          'No printer is connected',
        );
      }
      isConnected = false;
      const rows = decodeEscPos(bytes, widthMm);
      const text = extractText(rows);
      const svg = drawPaper(rows, widthMm);
      jobs = [...jobs, { bytes, widthMm, rows, text, svg }];
      notifyListeners();
    },

    /** @param {import('../../src/printing/printerError').PrinterErrorCode | null} code */
    setFailure(code) {
      failure = code;
      notifyListeners();
    },
    getFailure: () => failure,
    getJobs: () => jobs,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
