import { i18n } from '../i18n/i18n';
import { PAPER_BY_WIDTH_MM } from './paper';
import {
  createField,
  createMark,
  createPassage,
  createText,
  createTitle,
  joinSections,
} from './ticket';

const CODE_PAGE_SAMPLE = 'é è ê à ç ù ô ï É Ç ñ ü';
const RASTER_SAMPLE = 'È À œ € ’ “ ”';

/**
 * Uses every kind of command that a document does, so that it shows whether a printer supports them.
 * @returns {import('./ticket').Block[]}
 */
export function createTestPageTicket({ name, widthMm }, serverUrl) {
  const t = i18n.getFixedT(null, 'printer', 'testPage');
  const { columnCount } = PAPER_BY_WIDTH_MM[widthMm];
  return joinSections([
    [createTitle(t('title')), createMark(`${widthMm} mm`)],
    [createField(t('printer'), name)],
    [
      createPassage(t('width'), `|<${'='.repeat(columnCount - 4)}>|`),
      createText(t('widthHint')),
    ],
    [createPassage(t('accents'), `${CODE_PAGE_SAMPLE}\n${RASTER_SAMPLE}`)],
    [{ kind: 'qrCode', url: serverUrl }],
  ]);
}
