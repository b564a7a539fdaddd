import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function FieldError({ message }) {
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="secondaryStrong" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
