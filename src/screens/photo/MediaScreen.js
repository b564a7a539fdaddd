import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '../../components';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';

/** The black full-screen layout of the camera, the review and the viewer. `action` holds IconButton props. */
export function MediaScreen({ title, action, onClose, children }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
  action: { width: TOUCH_TARGET_SIZE },
});
