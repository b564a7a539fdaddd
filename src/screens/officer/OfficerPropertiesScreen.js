import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  PagedList,
  RowCard,
  Screen,
  SearchHeader,
  useSheets,
} from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePropertyPagesInfiniteQuery } from '../../store/listQueries';
import { useAssignmentActions } from './useAssignmentActions';

export function OfficerPropertiesScreen({ navigation, route }) {
  const { officerId } = route.params;
  const { t } = useTranslation('officer');
  const sheets = useSheets();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = usePropertyPagesInfiniteQuery({
    officerId,
    q: searchText || undefined,
  });
  const { transferFrom, unassignProperty } = useAssignmentActions();
  // The move takes every property, so it is not offered beside a search's results.
  const canMoveAll =
    !searchText && query.currentData?.pages[0].items.length > 0;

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
        canMoveAll && (
          <Button
            icon="swap-horizontal-outline"
            label={t('properties.moveAll')}
            onPress={() => transferFrom(officerId)}
          />
        )
      }
    >
      <SearchHeader
        value={text}
        onChangeText={setText}
        placeholder={t('properties.search')}
      />
      <PagedList
        searchText={searchText}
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
