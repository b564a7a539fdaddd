import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, QueryContent, Screen } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useSettingsSampleQuery } from '../../store/settingsQueries';
import { spacing } from '../../theme';

/** Shows a sample PDF of `route.params.settings`, which need not be saved. */
export function SettingsSampleScreen({ route }) {
  const { settings, type = 'notice' } = route.params;
  const { t } = useTranslation('settings');
  const { Pdf } = useServices().views;
  const query = useSettingsSampleQuery({ settings, type });
  const [unreadableUri, setUnreadableUri] = useState(null);

  return (
    <Screen title={t('sample.title')}>
      <QueryContent query={query}>
        {uri =>
          uri === unreadableUri ? (
            <EmptyState
              icon="document-outline"
              tone="danger"
              title={t('sample.unreadableTitle')}
              message={t('sample.unreadableMessage')}
              action={{
                label: t('common:actions.retry'),
                isLoading: query.isFetching,
                onPress: () => query.refetch(),
              }}
            />
          ) : (
            <Pdf
              key={uri}
              uri={uri}
              onError={() => setUnreadableUri(uri)}
              style={styles.pdf}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, margin: spacing.md } });
