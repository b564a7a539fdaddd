import { useTranslation } from 'react-i18next';
import { ChipRow, FilterChip } from '../../components';
import { OfficerFilterChip } from '../officer/OfficerFilterChip';
import { ACTION_KEYS, getActionLabel } from './auditActions';
import { DateFilterChip } from './DateFilterChip';
import { PropertyFilterChip } from './PropertyFilterChip';

/** `filter` holds the query parameters of the audit log. `onChange` receives those that change. */
export function AuditFilters({ filter, onChange }) {
  const { t } = useTranslation('audit');

  function changeAction(actionKey) {
    const [entityType, action] = actionKey?.split('.') ?? [];
    onChange({ entityType, action });
  }

  return (
    <ChipRow>
      <PropertyFilterChip
        value={filter.propertyId}
        onChange={propertyId => onChange({ propertyId })}
      />
      <OfficerFilterChip
        value={filter.officerId}
        onChange={officerId => onChange({ officerId })}
      />
      <FilterChip
        title={t('filters.action')}
        allLabel={t('filters.allActions')}
        options={ACTION_KEYS.map(value => ({
          value,
          label: getActionLabel(t, value),
        }))}
        value={filter.action && `${filter.entityType}.${filter.action}`}
        onChange={changeAction}
      />
      <DateFilterChip from={filter.from} to={filter.to} onChange={onChange} />
    </ChipRow>
  );
}
