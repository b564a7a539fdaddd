import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon } from '../../components';
import { isPinned } from '../../domain/mapRegion';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { makeStyles, spacing } from '../../theme';
import { PropertyPills } from '../property/PropertyPills';

/** A property that can be ticked for the round, unless it has no pin or the round `isFull`. */
export function StopOption({ property, isSelected, isFull, onPress }) {
  const { t } = useTranslation('route');
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const today = useToday();
  const { address, parcelRef, distanceMeters } = property;

  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      disabled={!isSelected && (isFull || !isPinned(property))}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.text}>
        <View>
          <AppText variant="bodyStrong">{address}</AppText>
          <AppText variant="secondary">
            {joinDetails(
              parcelRef,
              distanceMeters !== undefined && formatDistance(distanceMeters),
              !isPinned(property) && t('picker.unpinned'),
            )}
          </AppText>
        </View>
        <PropertyPills property={property} today={today} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: { borderColor: colors.primary },
  text: { flex: 1, gap: 6 },
}));
