import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components';
import { PropertySummary } from './PropertySummary';

/** A row of a property list. It opens the property unless `onPress` is given. */
export function PropertyCard({ property, onPress }) {
  const navigation = useNavigation();
  const openProperty = () =>
    navigation.navigate('PropertyDetail', { propertyId: property.id });
  return (
    <Card onPress={onPress ?? openProperty}>
      <PropertySummary property={property} />
    </Card>
  );
}
