import { createQuerySerializer } from 'openapi-fetch';
import { useTranslation } from 'react-i18next';
import { SPREADSHEET_MIME_TYPES } from '../../api/imports';
import { useShareDownload, useSheets } from '../../components';
import { useToday } from '../../hooks/useToday';

const serializeQuery = createQuerySerializer();

const EXPORTS = [
  { subject: 'register', format: 'xlsx', icon: 'business-outline' },
  { subject: 'register', format: 'csv', icon: 'business-outline' },
  { subject: 'documents', format: 'xlsx', icon: 'documents-outline' },
  { subject: 'documents', format: 'csv', icon: 'documents-outline' },
];

/** Returns `showExportMenu`. The export of documents applies the Overview's `filter`. */
export function useExport(filter) {
  const { t } = useTranslation('overview');
  const sheets = useSheets();
  const today = useToday();
  const { shareDownload, isDownloading } = useShareDownload();

  function exportFile(subject, format) {
    const query = { format, ...(subject === 'documents' && filter) };
    return shareDownload({
      path: `/exports/${subject}?${serializeQuery(query)}`,
      fileName: `${t(`export.${subject}.fileName`)}-${today}.${format}`,
      mimeType: SPREADSHEET_MIME_TYPES[format],
    });
  }

  function showExportMenu() {
    return sheets.showMenu({
      title: t('export.title'),
      items: EXPORTS.map(({ subject, format, icon }) => ({
        icon,
        tone: format === 'xlsx' ? 'success' : 'primary',
        label: t(`export.${subject}.${format}`),
        description: t(`export.${subject}.description`),
        onPress: () => exportFile(subject, format),
      })),
    });
  }

  return { showExportMenu, isExporting: isDownloading };
}
