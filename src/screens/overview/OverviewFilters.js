import { useTranslation } from 'react-i18next';
import { ChipRow, FilterChip } from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useZonesQuery } from '../../store/listQueries';
import { OfficerFilterChip } from '../officer/OfficerFilterChip';

const MONTH_COUNTS = [1, 3, 6, 12, 24, 60];

export function OverviewFilters({ filter, onChange }) {
  const { t } = useTranslation('overview');
  const zonesQuery = useZonesQuery();
  useRefetchOnFocus(zonesQuery);
  const zones = zonesQuery.data ?? [];
  return (
    <ChipRow>
      <FilterChip
        title={t('filters.period')}
        options={MONTH_COUNTS.map(count => ({
          value: count,
          label: t('filters.monthCount', { count }),
        }))}
        value={filter.monthCount}
        onChange={monthCount => onChange({ ...filter, monthCount })}
      />
      <FilterChip
        title={t('filters.zone')}
        allLabel={t('filters.allZones')}
        options={zones.map(({ name }) => ({
          value: name,
          label: name,
        }))}
        value={filter.zone}
        onChange={zone => onChange({ ...filter, zone })}
      />
      <OfficerFilterChip
        value={filter.officerId}
        onChange={officerId => onChange({ ...filter, officerId })}
      />
    </ChipRow>
  );
}
