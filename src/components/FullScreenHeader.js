import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a view that is closed rather than navigated back from. `action` holds IconButton props. */
export function FullScreenHeader({ title, action, onClose, style }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top }, style]}>
      <IconButton
        icon="close"
        size={26}
        color="onHeader"
        label={t('actions.close')}
        onPress={onClose}
      />
      <AppText
        role="heading"
        variant="header"
        color="onHeader"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>
        {action && <IconButton color="onHeader" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
  action: { width: TOUCH_TARGET_SIZE },
});
