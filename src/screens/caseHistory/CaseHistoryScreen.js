import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  List,
  Screen,
  useShareDownload,
} from '../../components';
import { splitSearchWords } from '../../domain/text';
import { usePermission } from '../../hooks/usePermission';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';
import { PropertyLoader } from '../property/PropertyLoader';
import { OutdatedHistoryNotice } from './OutdatedHistoryNotice';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

function ExportButton({ property }) {
  const { t } = useTranslation('case');
  const { shareDownload, isDownloading } = useShareDownload();
  const nameWords = splitSearchWords(
    `${t('history.fileName')} ${property.parcelRef ?? property.address}`,
  );
  return (
    <Button
      icon="archive-outline"
      label={t('history.export')}
      isLoading={isDownloading}
      onPress={() =>
        shareDownload({
          path: `/properties/${property.id}/case-file`,
          fileName: `${nameWords.join('-')}.zip`,
          mimeType: 'application/zip',
        })
      }
    />
  );
}

function CaseHistory({ property }) {
  const { t } = useTranslation('case');
  const { syncNow } = useSyncStatus();
  const isSupervisor = usePermission('supervise');
  const { history, entries, error, refetch } = useTimeline(property.id);

  return (
    <Screen
      title={t('history.title')}
      footer={isSupervisor && <ExportButton property={property} />}
    >
      <List
        items={entries}
        error={error}
        onRefresh={() => Promise.all([refetch(), syncNow()])}
        header={
          <>
            <AppText variant="secondaryStrong" color="textSecondary">
              {joinDetails(property.address, property.parcelRef)}
            </AppText>
            {history?.isCurrent === false && <OutdatedHistoryNotice />}
          </>
        }
        empty={{
          icon: 'folder-open-outline',
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage'),
        }}
        renderItem={entry => (
          <Card style={styles.card}>
            <TimelineRow entry={entry} documents={history.documents} />
          </Card>
        )}
      />
    </Screen>
  );
}

export function CaseHistoryScreen({ route }) {
  const { t } = useTranslation('case');
  return (
    <PropertyLoader
      propertyId={route.params.propertyId}
      title={t('history.title')}
    >
      {property => <CaseHistory property={property} />}
    </PropertyLoader>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
