import { useTranslation } from 'react-i18next';
import {
  Button,
  PagedList,
  RowCard,
  Screen,
  useSheets,
} from '../../components';
import { usePropertyPagesInfiniteQuery } from '../../store/listQueries';
import { useAssignmentActions } from './useAssignmentActions';

export function OfficerPropertiesScreen({ navigation, route }) {
  const { officerId } = route.params;
  const { t } = useTranslation('officer');
  const sheets = useSheets();
  const query = usePropertyPagesInfiniteQuery({ officerId });
  const { transferFrom, unassignProperty } = useAssignmentActions();
  const hasProperties = query.data?.pages[0].items.length > 0;

  function showPropertyMenu({ id: propertyId, address }) {
    return sheets.showMenu({
      title: address,
      items: [
        {
          icon: 'business-outline',
          label: t('common:actions.open'),
          onPress: () => navigation.navigate('PropertyDetail', { propertyId }),
        },
        {
          icon: 'person-remove-outline',
          tone: 'danger',
          label: t('properties.unassign'),
          onPress: () => unassignProperty(officerId, propertyId),
        },
      ],
    });
  }

  return (
    <Screen
      title={t('properties.title')}
      footer={
        hasProperties && (
          <Button
            icon="swap-horizontal-outline"
            label={t('properties.moveAll')}
            onPress={() => transferFrom(officerId)}
          />
        )
      }
    >
      <PagedList
        query={query}
        empty={{
          icon: 'business-outline',
          title: t('properties.emptyTitle'),
          message: t('properties.emptyMessage'),
          action: {
            label: t('properties.assignZone'),
            onPress: () => navigation.navigate('Assignments'),
          },
        }}
        renderItem={property => (
          <RowCard
            icon="business-outline"
            title={property.address}
            subtitle={property.parcelRef}
            onPress={() => showPropertyMenu(property)}
          />
        )}
      />
    </Screen>
  );
}
