import { PrinterScreen } from '../../screens/printer/PrinterScreen';

export const printerRoutes = [{ name: 'Printer', component: PrinterScreen }];
