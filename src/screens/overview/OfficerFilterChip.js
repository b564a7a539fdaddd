import { useTranslation } from 'react-i18next';
import { useOfficersQuery } from '../../store/listQueries';
import { useOfficerText } from '../officer/useOfficerText';
import { FilterChip } from './FilterChip';

export function OfficerFilterChip({ value, onChange }) {
  const { t } = useTranslation('overview');
  const { data: officers = [] } = useOfficersQuery();
  const { createOption } = useOfficerText();
  return (
    <FilterChip
      title={t('filters.officer')}
      allLabel={t('filters.allOfficers')}
      options={officers.map(createOption)}
      value={value}
      onChange={onChange}
    />
  );
}
