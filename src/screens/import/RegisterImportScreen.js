import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_BYTES, SPREADSHEET_MIME_TYPES } from '../../api/imports';
import {
  Banner,
  Button,
  Card,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  useSheets,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { useUploadImportMutation } from '../../store/importQueries';
import { RecentImportsCard } from './RecentImportsCard';

const MIME_TYPES = [
  ...Object.values(SPREADSHEET_MIME_TYPES),
  'text/plain',
  'text/tab-separated-values',
  // Windows labels CSV files with this type, which mail and cloud apps pass on.
  'application/vnd.ms-excel',
];

const STEPS = [
  ['file', 'document-attach-outline'],
  ['columns', 'swap-horizontal-outline'],
  ['check', 'checkmark-done-outline'],
];

const NOTES = [
  ['required', 'key-outline'],
  ['permits', 'shield-checkmark-outline'],
  ['again', 'repeat-outline'],
];

export function RegisterImportScreen({ navigation }) {
  const { t } = useTranslation('import');
  const { documentPicker } = useServices();
  const sheets = useSheets();
  const [uploadImport, { isLoading }] = useUploadImportMutation();

  async function uploadFile(file) {
    const title = t('start.uploadFailed');
    if (file.size > MAX_IMPORT_BYTES) {
      await sheets.showFailure({ title, message: t('start.tooLarge') });
      return;
    }
    const { data, error } = await uploadImport(file);
    if (data) {
      navigation.navigate('ImportColumns', {
        importId: data.id,
        fileName: data.fileName,
      });
    } else if (await sheets.showFailure({ title, error, canRetry: true })) {
      await uploadFile(file);
    }
  }

  async function chooseFile() {
    try {
      const file = await documentPicker.pickFile({ mimeTypes: MIME_TYPES });
      if (file) {
        await uploadFile(file);
      }
    } catch (error) {
      await sheets.showFailure({ title: t('start.uploadFailed'), error });
    }
  }

  const renderRows = rows => (
    <RowGroup>
      {rows.map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`start.${name}.title`)}
          subtitle={t(`start.${name}.text`)}
        />
      ))}
    </RowGroup>
  );

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="folder-open-outline"
          label={t(isLoading ? 'start.uploading' : 'start.chooseFile')}
          isLoading={isLoading}
          onPress={chooseFile}
        />
      }
    >
      <ScrollContent>
        <Banner
          icon="lock-closed"
          title={t('start.safeTitle')}
          message={t('start.safeMessage')}
        />
        <RecentImportsCard />
        <Card title={t('start.stepsTitle')}>{renderRows(STEPS)}</Card>
        <Card title={t('start.notesTitle')}>{renderRows(NOTES)}</Card>
      </ScrollContent>
    </Screen>
  );
}
