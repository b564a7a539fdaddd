import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, ErrorState, RowGroup } from '../../components';
import { OutdatedHistoryNotice } from './OutdatedHistoryNotice';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

const MAX_ROW_COUNT = 5;

/** The latest entries of a property's case history. */
export function CaseHistoryCard({ propertyId }) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const { history, entries = [], error, refetch } = useTimeline(propertyId);

  return (
    <Card title={t('history.title')}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {history?.isCurrent === false && <OutdatedHistoryNotice />}
      {history?.isCurrent && entries.length === 0 && (
        <AppText variant="secondary">{t('history.emptyMessage')}</AppText>
      )}
      {entries.length > 0 && (
        <RowGroup>
          {entries.slice(0, MAX_ROW_COUNT).map(entry => (
            <TimelineRow
              key={entry.id}
              entry={entry}
              documents={history.documents}
            />
          ))}
          <Button
            variant="text"
            isCompact
            label={t('history.openAll')}
            onPress={() => navigation.navigate('CaseHistory', { propertyId })}
          />
        </RowGroup>
      )}
    </Card>
  );
}
