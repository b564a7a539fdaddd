import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { isValidCoordinate } from 'geolib';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useNearbyPropertiesQuery } from '../../store/localQueries';

const MAX_PROPERTY_COUNT = 3;
const MAX_DISTANCE_METERS = 200;

/** The properties around the form's pin, so that a known site is not reported again. */
export function NearbyPropertiesCard() {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const [lat, lon] = useWatch({ name: ['lat', 'lon'] });
  const { data = [] } = useNearbyPropertiesQuery(
    isValidCoordinate({ lat, lon })
      ? { lat, lon, limit: MAX_PROPERTY_COUNT }
      : skipToken,
  );
  const properties = data.filter(
    property => property.distanceMeters <= MAX_DISTANCE_METERS,
  );

  if (properties.length === 0) {
    return null;
  }
  return (
    <Card title={t('site.nearbyTitle')}>
      <AppText variant="secondary">{t('site.nearbyMessage')}</AppText>
      <RowGroup>
        {properties.map(({ id, address, parcelRef, distanceMeters }) => (
          <ListRow
            key={id}
            icon={parcelRef ? 'business-outline' : 'flag-outline'}
            title={address}
            subtitle={joinDetails(
              parcelRef ?? t('property:reported.title'),
              formatDistance(distanceMeters),
            )}
            onPress={() =>
              navigation.push('PropertyDetail', { propertyId: id })
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}
