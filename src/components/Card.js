import { View } from 'react-native';
import { makeStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `accessory` sits at the end of the title. With `onPress` the card is a button. */
export function Card({
  title,
  accessory,
  onPress,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.card, style]} {...viewProps}>
      {title && (
        <View style={styles.heading}>
          <AppText role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </Container>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
