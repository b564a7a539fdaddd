import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { isFollowUpOpen } from '../../domain/followUp';
import { useFormatters } from '../../hooks/useFormatters';
import { FOLLOW_UP_APPEARANCES } from '../caseHistory/caseAppearances';
import { useTimeLeftFormatter } from './useTimeLeftFormatter';

export function FollowUpStatusBanner({ summons }) {
  const { t } = useTranslation('case');
  const { formatDate } = useFormatters();
  const formatTimeLeft = useTimeLeftFormatter();
  const { followUpStatus, currentDueOn, dueOn } = summons;
  const deadlineKey = currentDueOn === dueOn ? 'deadline' : 'extendedDeadline';

  return (
    <Banner
      title={
        isFollowUpOpen(summons)
          ? formatTimeLeft(currentDueOn)
          : t(`common:followUpStatuses.${followUpStatus}`)
      }
      message={t(`followUp.${deadlineKey}`, {
        date: formatDate(currentDueOn),
        printedDate: formatDate(dueOn),
      })}
      {...FOLLOW_UP_APPEARANCES[followUpStatus]}
    />
  );
}
