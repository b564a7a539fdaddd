import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';
import { PropertyPills } from './PropertyPills';
import { PropertyThumbnail } from './PropertyThumbnail';

/** A property's picture, address and status, with its `distanceMeters` if it has one. */
export function PropertySummary({ property }) {
  const { t } = useTranslation('property');
  const { formatDistance, formatPercent } = useFormatters();
  const today = useToday();
  const { address, distanceMeters, parcelRef, progressPct, zone } = property;
  const details = joinDetails(
    parcelRef,
    zone && t('zone', { zone }),
    progressPct !== undefined &&
      t('progress', { percent: formatPercent(progressPct) }),
  );
  return (
    <View style={styles.summary}>
      <PropertyThumbnail property={property} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            style={styles.address}
          >
            {address}
          </AppText>
          {distanceMeters !== undefined && (
            <AppText variant="secondaryStrong" color="textSecondary">
              {formatDistance(distanceMeters)}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" numberOfLines={2} style={styles.details}>
          {details || property.description}
        </AppText>
        <PropertyPills property={property} today={today} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  address: { flex: 1 },
  details: { marginBottom: 6 },
});
