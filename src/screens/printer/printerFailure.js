import { PrinterError } from '../../printing/printerError';

/** Returns the icon, title and message for any error that printing throws. */
export function describePrinterFailure(error, printerName, t) {
  const code = error instanceof PrinterError ? error.code : 'unexpected';
  const needsSettings = code === 'permission_denied';
  const isBluetoothFailure = needsSettings || code === 'bluetooth_off';
  return {
    icon: isBluetoothFailure ? 'bluetooth-outline' : 'print-outline',
    title: t(`printer:failures.${code}.title`),
    message: t(`printer:failures.${code}.message`, { name: printerName }),
    needsSettings,
  };
}
