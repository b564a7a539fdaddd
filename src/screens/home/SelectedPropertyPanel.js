import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, MapPanel } from '../../components';
import { usePosition } from '../../hooks/usePosition';
import { usePropertyQuery } from '../../store/localQueries';
import { PropertySummary } from '../property/PropertySummary';
import { addDistances } from './distances';

export function SelectedPropertyPanel({ property }) {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const { position } = usePosition();
  const { currentData: latestProperty } = usePropertyQuery(property.id);
  const [propertyWithDistance] = addDistances(
    [latestProperty ?? property],
    position,
  );
  const params = { propertyId: property.id };
  return (
    <MapPanel>
      <PropertySummary property={propertyWithDistance} />
      <ButtonRow>
        <Button
          variant="outline"
          icon="navigate-outline"
          label={t('actions.route')}
          onPress={() => navigation.navigate('Route', params)}
        />
        <Button
          label={t('common:actions.open')}
          onPress={() => navigation.navigate('PropertyDetail', params)}
        />
      </ButtonRow>
    </MapPanel>
  );
}
