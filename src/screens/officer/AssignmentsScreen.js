import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  List,
  Pill,
  RowCard,
  Screen,
  SearchHeader,
  useSheets,
} from '../../components';
import { matchesSearch } from '../../domain/matchesSearch';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { joinDetails } from '../../i18n/joinDetails';
import { useOfficersQuery, useZonesQuery } from '../../store/listQueries';
import { useAssignmentActions } from './useAssignmentActions';

const MAX_NAME_COUNT = 3;

function CoveragePill({ unassignedCount }) {
  const { t } = useTranslation('officer');
  return unassignedCount > 0 ? (
    <Pill
      tone="warning"
      icon="alert-circle"
      label={t('assignments.unassignedCount', { count: unassignedCount })}
    />
  ) : (
    <Pill
      tone="success"
      icon="checkmark-circle"
      label={t('assignments.allAssigned')}
    />
  );
}

function ZoneCard({ zone, officers, onPress }) {
  const { t } = useTranslation('officer');
  const officerNames = officers
    .filter(officer => zone.officerIds.includes(officer.id))
    .map(({ active, fullName }) =>
      active ? fullName : t('assignments.deactivatedOfficer', { fullName }),
    );
  const unlistedCount = officerNames.length - MAX_NAME_COUNT;
  return (
    <RowCard
      icon="map-outline"
      title={t('assignments.zone', { zone: zone.name })}
      subtitle={joinDetails(
        t('propertyCount', { count: zone.propertyCount }),
        officerNames.slice(0, MAX_NAME_COUNT).join(', '),
        unlistedCount > 0 &&
          t('assignments.otherOfficers', { count: unlistedCount }),
      )}
      accessory={<CoveragePill unassignedCount={zone.unassignedCount} />}
      onPress={onPress}
    />
  );
}

export function AssignmentsScreen({ navigation }) {
  const { t } = useTranslation('officer');
  const sheets = useSheets();
  const query = useZonesQuery();
  useRefetchOnFocus(query);
  const { data: officers = [] } = useOfficersQuery();
  const [searchText, setSearchText] = useState('');
  const { changeZone, chooseAndTransfer } = useAssignmentActions();

  function showZoneMenu(zone) {
    return sheets.showMenu({
      title: t('assignments.zone', { zone: zone.name }),
      items: [
        {
          icon: 'person-add-outline',
          label: t('assignments.assign'),
          onPress: () => changeZone('assign', zone),
        },
        zone.officerIds.length > 0 && {
          icon: 'person-remove-outline',
          label: t('assignments.unassign'),
          onPress: () => changeZone('unassign', zone),
        },
      ],
    });
  }

  return (
    <Screen
      title={t('assignments.title')}
      footer={
        <Button
          variant="outline"
          icon="swap-horizontal-outline"
          label={t('transfer.start')}
          disabled={!query.data}
          onPress={chooseAndTransfer}
        />
      }
    >
      <SearchHeader
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('assignments.search')}
      />
      <List
        items={query.data?.filter(zone => matchesSearch(zone.name, searchText))}
        searchText={searchText}
        keyExtractor={zone => zone.name}
        error={query.error}
        onRefresh={query.refetch}
        header={
          query.data?.length > 0 && (
            <AppText variant="secondary">{t('assignments.hint')}</AppText>
          )
        }
        empty={{
          icon: 'map-outline',
          title: t('assignments.emptyTitle'),
          message: t('assignments.emptyMessage'),
          action: {
            label: t('import:title'),
            onPress: () => navigation.navigate('RegisterImport'),
          },
        }}
        renderItem={zone => (
          <ZoneCard
            zone={zone}
            officers={officers}
            onPress={() => showZoneMenu(zone)}
          />
        )}
      />
    </Screen>
  );
}
