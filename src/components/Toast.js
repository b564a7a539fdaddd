import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { FLOATING_SHADOW, makeStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

// Clears a bottom bar with one button.
const BOTTOM_OFFSET = 84;

/** Confirms a success. A failure opens a sheet instead. */
export function showToast(message) {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function SuccessToast({ message }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon name="checkmark-circle" color="successFill" />
      <AppText variant="bodyStrong" color="background" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const toastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <SuccessToast message={text1} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
      visibilityTime={2500}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
