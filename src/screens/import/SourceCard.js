import { useTranslation } from 'react-i18next';
import { Card, ListRow, RowGroup, useSheets } from '../../components';

/** Says how the file was read, and lets the supervisor correct it. */
export function SourceCard({ fileName, table, onChange }) {
  const { t } = useTranslation('import');
  const sheets = useSheets();
  const { source } = table.mapping;
  const { encoding, sheet, headerRow, firstDataRow } = source;

  async function chooseValue(name, options, applyValue) {
    const value = await sheets.choose({
      title: t(`source.${name}`),
      options,
      value: source[name],
    });
    if (value !== undefined && value !== source[name]) {
      onChange(applyValue(value));
    }
  }

  const listRowOptions = minimumRow =>
    table.leadingRows
      .filter(({ row }) => row >= minimumRow)
      .map(({ row, text }) => ({
        value: row,
        label: t('row', { row }),
        description: text,
      }));

  return (
    <Card>
      <RowGroup isFirst>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          subtitle={t('rowCount', { count: table.rowCount })}
        />
        {table.sheets?.length > 1 && (
          <ListRow
            title={t('source.sheet')}
            subtitle={sheet}
            onPress={() =>
              chooseValue(
                'sheet',
                table.sheets.map(name => ({ value: name, label: name })),
                name => ({ sheet: name }),
              )
            }
          />
        )}
        {encoding && (
          <ListRow
            title={t('encoding.title')}
            subtitle={t(`encoding.names.${encoding}`, encoding)}
            onPress={() => onChange({})}
          />
        )}
        <ListRow
          title={t('source.headerRow')}
          subtitle={t('row', { row: headerRow })}
          onPress={() =>
            chooseValue('headerRow', listRowOptions(1), row => ({
              encoding,
              sheet,
              headerRow: row,
            }))
          }
        />
        <ListRow
          title={t('source.firstDataRow')}
          subtitle={t('row', { row: firstDataRow })}
          onPress={() =>
            chooseValue('firstDataRow', listRowOptions(headerRow + 1), row => ({
              ...source,
              firstDataRow: row,
            }))
          }
        />
      </RowGroup>
    </Card>
  );
}
