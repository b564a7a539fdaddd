import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Chip,
  ChipRow,
  List,
  RowCard,
  Screen,
  SearchHeader,
} from '../../components';
import { matchesSearch } from '../../domain/matchesSearch';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useOfficersQuery } from '../../store/listQueries';
import { getOfficerStatus, OFFICER_STATUS_APPEARANCES } from './officerStatus';
import { OfficerStatusPill } from './OfficerStatusPill';
import { useOfficerText } from './useOfficerText';

const FILTERS = ['all', ...Object.keys(OFFICER_STATUS_APPEARANCES)];

const matchesFilter = (officer, filter) =>
  filter === 'all' || getOfficerStatus(officer) === filter;

export function OfficersScreen({ navigation }) {
  const { t } = useTranslation('officer');
  const { formatRoleAndBadge } = useOfficerText();
  const query = useOfficersQuery();
  useRefetchOnFocus(query);
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState('all');

  const matchingOfficers = query.data?.filter(({ fullName, badgeNo, email }) =>
    matchesSearch(`${fullName} ${badgeNo} ${email}`, searchText),
  );
  const listOfficers = filter =>
    matchingOfficers?.filter(officer => matchesFilter(officer, filter));

  return (
    <Screen
      title={t('list.title')}
      footer={
        <Button
          icon="person-add-outline"
          label={t('list.invite')}
          onPress={() => navigation.navigate('OfficerForm')}
        />
      }
    >
      <SearchHeader
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('list.search')}
      />
      <ChipRow>
        {FILTERS.map(filter => (
          <Chip
            key={filter}
            label={t(`list.filters.${filter}`)}
            count={listOfficers(filter)?.length}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
      <List
        items={listOfficers(selectedFilter)}
        error={query.error}
        searchText={searchText}
        onRefresh={query.refetch}
        empty={{
          icon: 'people-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
        }}
        renderItem={officer => (
          <RowCard
            leading={<Avatar fullName={officer.fullName} size={40} />}
            title={officer.fullName}
            subtitle={formatRoleAndBadge(officer)}
            accessory={<OfficerStatusPill officer={officer} />}
            onPress={() =>
              navigation.navigate('OfficerDetail', { officerId: officer.id })
            }
          />
        )}
      />
    </Screen>
  );
}
