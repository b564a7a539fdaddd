import { useIsFocused } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  FormScreen,
  useUnsavedChangesGuard,
} from '../../components';
import { ColumnField } from './ColumnField';
import { FIELD_GROUPS } from './importFields';
import { SourceCard } from './SourceCard';

/** @param {{table: import('../../api/schema.gen').components['schemas']['ImportTable']}} props */
export function ColumnMappingForm({
  fileName,
  table,
  onChangeSource,
  onSubmit,
}) {
  const { t } = useTranslation('import');
  const form = useForm({ defaultValues: table.mapping.columns });
  // A later step closes this screen once it has used the mapping.
  const isFocused = useIsFocused();
  const hasChangedColumns = Object.keys(form.formState.dirtyFields).length > 0;
  useUnsavedChangesGuard(hasChangedColumns && isFocused);

  function submitColumns(values) {
    const columns = Object.fromEntries(
      Object.entries(values).filter(([, names]) => names?.length > 0),
    );
    onSubmit({ source: table.mapping.source, columns });
  }

  return (
    <FormScreen
      form={form}
      title={t('columns.title')}
      submitLabel={t('columns.submit')}
      onSubmit={submitColumns}
    >
      <SourceCard fileName={fileName} table={table} onChange={onChangeSource} />
      {Object.entries(FIELD_GROUPS).map(([group, fields]) => (
        <Card key={group} title={t(`columns.groups.${group}.title`)}>
          <AppText variant="secondary">
            {t(`columns.groups.${group}.hint`)}
          </AppText>
          {fields.map(field => (
            <ColumnField key={field.name} {...field} columns={table.columns} />
          ))}
        </Card>
      ))}
    </FormScreen>
  );
}
