import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  List,
  OnlineOnlyBanner,
  Screen,
  SearchHeader,
  showToast,
  useSheets,
} from '../../components';
import {
  useNearbyPropertiesQuery,
  useSearchQuery,
} from '../../store/localQueries';
import { useMergePropertyMutation } from '../../store/registerMutations';
import { PropertyCard } from '../property/PropertyCard';
import { PropertyLoader } from '../property/PropertyLoader';

/** Returns the search results, or without a search the properties nearest to `site`. */
function useMergeTargets(site, searchText) {
  const nearbyQuery = useNearbyPropertiesQuery({
    lat: site.lat,
    lon: site.lon,
  });
  const searchQuery = useSearchQuery(searchText || skipToken);
  const properties = searchText
    ? searchQuery.data?.properties
    : nearbyQuery.data;
  const { error, refetch } = searchText ? searchQuery : nearbyQuery;
  return {
    items: properties?.filter(property => property.id !== site.id),
    error,
    onRefresh: refetch,
  };
}

function SiteMerge({ site }) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const sheets = useSheets();
  const [mergeProperty] = useMergePropertyMutation();
  const [searchText, setSearchText] = useState('');
  const listProps = useMergeTargets(site, searchText.trim());

  async function mergeInto(target) {
    const isConfirmed = await sheets.confirm({
      icon: 'git-merge-outline',
      title: t('merge.confirmTitle', { address: target.address }),
      message: t('merge.confirmMessage', { address: site.address }),
      confirmLabel: t('merge.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await mergeProperty({
      id: site.id,
      mergedIntoId: target.id,
    });
    if (error) {
      await sheets.showFailure({ title: t('merge.failed'), error });
      return;
    }
    showToast(t('merge.done'));
    navigation.popTo('PropertyDetail', { propertyId: target.id });
  }

  return (
    <Screen title={t('merge.title')}>
      <SearchHeader
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('merge.search')}
      />
      <List
        {...listProps}
        searchText={searchText.trim()}
        header={
          <>
            <OnlineOnlyBanner />
            <AppText variant="secondary">
              {t('merge.hint', { address: site.address })}
            </AppText>
          </>
        }
        renderItem={property => (
          <PropertyCard
            property={property}
            onPress={() => mergeInto(property)}
          />
        )}
        empty={{
          icon: 'business-outline',
          title: t('merge.emptyTitle'),
          message: t('merge.emptyMessage'),
        }}
      />
    </Screen>
  );
}

export function SiteMergeScreen({ route }) {
  const { t } = useTranslation('case');
  return (
    <PropertyLoader
      propertyId={route.params.propertyId}
      title={t('merge.title')}
    >
      {site => <SiteMerge site={site} />}
    </PropertyLoader>
  );
}
