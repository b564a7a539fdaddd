import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components';
import { useOfficersQuery } from '../../store/listQueries';
import { useOfficerText } from './useOfficerText';

export function OfficerFilterChip({ value, onChange }) {
  const { t } = useTranslation('officer');
  const { data: officers = [] } = useOfficersQuery();
  const { createOption } = useOfficerText();
  return (
    <FilterChip
      title={t('filter.title')}
      allLabel={t('filter.all')}
      options={officers.map(createOption)}
      value={value}
      onChange={onChange}
    />
  );
}
