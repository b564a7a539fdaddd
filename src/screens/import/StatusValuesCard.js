import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow, RowGroup, useSheets } from '../../components';
import { listStatusOptions } from './importFields';

/** Shows how each value of the status column is read, and lets the supervisor change it. */
export function StatusValuesCard({ statusValues, onChange }) {
  const { t } = useTranslation('import');
  const sheets = useSheets();
  const options = listStatusOptions(t);
  // A value that only rows without a permit hold needs no meaning.
  const mappedValues = statusValues.filter(({ status }) => status);

  if (mappedValues.length === 0) {
    return null;
  }

  async function chooseStatus({ value, status }) {
    const chosenStatus = await sheets.choose({
      title: t('questions.status', { value }),
      options,
      value: status,
    });
    if (chosenStatus) {
      onChange(value, chosenStatus);
    }
  }

  return (
    <Card title={t('statuses.title')}>
      <RowGroup>
        {mappedValues.map(item => (
          <ListRow
            key={item.value}
            title={item.value}
            subtitle={t('rowCount', { count: item.rowCount })}
            accessory={
              <AppText variant="secondaryStrong" color="primary">
                {options.find(option => option.value === item.status).label}
              </AppText>
            }
            onPress={() => chooseStatus(item)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
