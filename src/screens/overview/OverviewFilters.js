import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components';
import { useZonesQuery } from '../../store/listQueries';
import { FilterChip } from './FilterChip';
import { OfficerFilterChip } from './OfficerFilterChip';

const MONTH_COUNTS = [1, 3, 6, 12, 24, 60];

export function OverviewFilters({ filter, onChange }) {
  const { t } = useTranslation('overview');
  const { data: zones = [] } = useZonesQuery();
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
          label: name || t('breakdown.noZone'),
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
