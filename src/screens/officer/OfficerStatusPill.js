import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { getOfficerStatus, OFFICER_STATUS_APPEARANCES } from './officerStatus';

export function OfficerStatusPill({ officer }) {
  const { t } = useTranslation('officer');
  const status = getOfficerStatus(officer);
  return (
    <Pill
      label={t(`statuses.${status}`)}
      {...OFFICER_STATUS_APPEARANCES[status]}
    />
  );
}
