import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryContent, Screen } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useSettingsSampleQuery } from '../../store/settingsQueries';

/** Shows a sample PDF of `route.params.settings`, which need not be saved. */
export function SettingsSampleScreen({ route }) {
  const { settings, type = 'notice' } = route.params;
  const { t } = useTranslation('settings');
  const { Pdf } = useServices().views;
  const query = useSettingsSampleQuery({ settings, type });

  return (
    <Screen title={t('sample.title')}>
      <QueryContent query={query}>
        {uri => <Pdf uri={uri} style={styles.pdf} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
