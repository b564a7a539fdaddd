import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Pill, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRecentImportsQuery } from '../../store/importQueries';

const STATE_APPEARANCES = {
  running: { tone: 'primary', icon: 'cloud-upload' },
  done: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

/** Leads back to an import's progress or result, and its rejected rows. */
export function RecentImportsCard() {
  const { t } = useTranslation('import');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const query = useRecentImportsQuery();
  useRefetchOnFocus(query);

  if (!query.data?.length) {
    return null;
  }
  return (
    <Card title={t('recent.title')}>
      <RowGroup>
        {query.data.map(({ id, fileName, startedAt, state }) => (
          <ListRow
            key={id}
            title={fileName}
            subtitle={formatDateTime(startedAt)}
            accessory={
              <Pill
                {...STATE_APPEARANCES[state]}
                label={t(`recent.states.${state}`)}
              />
            }
            onPress={() =>
              navigation.navigate('ImportProgress', { importId: id })
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}
