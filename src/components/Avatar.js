import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../theme';
import { AppText } from './AppText';

function getInitials(fullName) {
  const words = fullName.trim().split(/\s+/);
  const firstAndLast = words.length > 1 ? [words[0], words.at(-1)] : words;
  return firstAndLast
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** A person's initials on a disc. `isOnHeader` draws it white, for the blue header. */
export function Avatar({ fullName, size = 44, isOnHeader = false }) {
  const colors = useColors();
  const backgroundColor = isOnHeader ? colors.onHeader : colors.primaryFill;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor }]}
    >
      <AppText
        variant={size > 48 ? 'pageTitle' : 'bodyStrong'}
        color={isOnHeader ? 'header' : 'primary'}
        allowFontScaling={false}
      >
        {getInitials(fullName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
