import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useSettingsRevisionQuery } from '../../store/localQueries';
import { LockedField } from '../document/LockedField';

export function SummonsContent({ content }) {
  const { t } = useTranslation('summons');
  const { formatDate } = useFormatters();
  const { data: settings } = useSettingsRevisionQuery(
    content.snapshot.settingsRevision,
  );
  const reasonLabels = content.reasons.map(
    code =>
      settings?.reasons.find(reason => reason.code === code)?.label ?? code,
  );
  const deadline = joinDetails(
    t('common:dayCount', { count: content.deadlineDays }),
    t('dueOn', { date: formatDate(content.dueOn) }),
  );

  return (
    <RowGroup>
      <LockedField label={t('reasons')} text={reasonLabels.join('\n')} />
      {Boolean(content.reasonText) && (
        <LockedField label={t('reasonText')} text={content.reasonText} />
      )}
      <LockedField label={t('recipient')} text={content.recipientName} />
      <LockedField label={t('deadline')} text={deadline} />
      <LockedField label={t('observations')} text={content.observations} />
    </RowGroup>
  );
}
