import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, SearchBar } from '../../components';
import { PagedList } from '../../components/PagedList';
import { RowCard } from '../../components/RowCard';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { usePropertyPagesInfiniteQuery } from '../../store/listQueries';
import { spacing } from '../../theme';

export function UnpinnedPropertiesScreen({ navigation }) {
  const { t } = useTranslation('import');
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  const query = usePropertyPagesInfiniteQuery({
    unpinned: true,
    q: searchText || undefined,
  });
  useRefetchOnFocus(query);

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
      <SearchBar
        value={text}
        onChangeText={setText}
        placeholder={t('unpinned.search')}
        style={styles.search}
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

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginTop: spacing.md },
});
