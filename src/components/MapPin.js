import { StyleSheet, View } from 'react-native';
import { lightColors, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * The `element` of a map marker: an icon or a short `text` on a disc. The disc
 * keeps the light palette in both themes, so that its white content has contrast.
 */
export function MapPin({ icon, text, tone = 'primary', isLarge = false }) {
  const size = isLarge ? 46 : 34;
  return (
    <View style={styles.target}>
      <View
        style={[
          styles.pin,
          { minWidth: size, height: size, backgroundColor: lightColors[tone] },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={isLarge ? 26 : 19} color="paper" />
        ) : (
          <AppText
            variant="secondaryStrong"
            color="paper"
            allowFontScaling={false}
          >
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A native marker clips at its bounds, so the padding leaves room for the shadow.
  target: { padding: 7 },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: lightColors.paper,
    borderRadius: radius.round,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
});
