import { decodeEscPos } from './decodeEscPos';
import { drawPaper } from './drawPaper';

test('printed text does not become markup', () => {
  const rows = decodeEscPos(Buffer.from('\x1b@<b>&\n'), 58);
  expect(drawPaper(rows, 58)).toContain('>&#60;b&#62;&#38;</text>');
});
