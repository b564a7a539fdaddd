import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '../../components';
import { useOpenLink } from './useOpenLink';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';

/** The attribution that the OpenStreetMap licence requires wherever its data shows. */
export function MapDataCredit() {
  const { t } = useTranslation('route');
  const { openUrl } = useOpenLink();
  return (
    <Touchable
      role="link"
      hitSlop={12}
      onPress={() => openUrl(LICENCE_URL)}
      style={styles.link}
    >
      <AppText variant="secondary" style={styles.text}>
        {t('credit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, justifyContent: 'center', minHeight: 24 },
  text: { fontSize: 12 },
});
