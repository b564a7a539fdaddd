import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, RowCard, Screen, SearchHeader } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePropertyPagesInfiniteQuery } from '../../store/listQueries';

export function UnpinnedPropertiesScreen({ navigation }) {
  const { t } = useTranslation('import');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = usePropertyPagesInfiniteQuery({
    unpinned: true,
    q: searchText || undefined,
  });

  const renderProperty = property => (
    <RowCard
      icon="pin-outline"
      tone="warning"
      title={property.address}
      subtitle={t('samples.parcel', { parcelRef: property.parcelRef })}
      onPress={() =>
        navigation.navigate('PropertyForm', { propertyId: property.id })
      }
    />
  );

  return (
    <Screen title={t('unpinned.title')}>
      <SearchHeader
        value={text}
        onChangeText={setText}
        placeholder={t('unpinned.search')}
      />
      <PagedList
        query={query}
        searchText={searchText}
        renderItem={renderProperty}
        empty={{
          icon: 'map-outline',
          tone: 'success',
          title: t('unpinned.emptyTitle'),
          message: t('unpinned.emptyMessage'),
        }}
      />
    </Screen>
  );
}
