import { encodeTicket } from './encodeTicket';
import { createRasterizer } from './rasterizer';

/**
 * Resolves once the printer has taken every byte.
 * @param {import('./ticket').Block[]} ticket
 * @throws {import('./printerError').PrinterError}
 */
export async function printTicket(ticket, { address, widthMm }, services) {
  const rasterizer = await createRasterizer(services.graphics);
  const bytes = encodeTicket(ticket, widthMm, rasterizer);
  await services.printer.connect(address);
  await services.printer.print(bytes, widthMm);
}
