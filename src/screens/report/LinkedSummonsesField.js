import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxListField } from '../../components';
import { getDisplayNumber, isSummons } from '../../domain/documentTypes';
import { isInEffect } from '../../domain/followUp';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useCaseHistoryQuery } from '../../store/localQueries';

export function LinkedSummonsesField({ propertyId }) {
  const { t } = useTranslation('report');
  const { formatDate } = useFormatters();
  const { data: history } = useCaseHistoryQuery(propertyId);
  const linkedIds = useWatch({ name: 'summonsIds' });
  // A summons that was refused after it was linked stays listed, so that it can be unlinked.
  const summonses = (history?.documents ?? []).filter(
    document =>
      isSummons(document.type) &&
      (isInEffect(document) || linkedIds.includes(document.id)),
  );

  function getStatusName(summons) {
    if (!isInEffect(summons)) {
      return t('case:sync.refused');
    }
    return t(`common:followUpStatuses.${summons.followUpStatus}`);
  }

  function getHint() {
    if (history && !history.isCurrent) {
      return t('summonsesIncomplete');
    }
    return summonses.length === 0 ? t('noSummonses') : undefined;
  }

  return (
    <CheckboxListField
      name="summonsIds"
      label={t('summonses')}
      icon="megaphone-outline"
      hint={getHint()}
      options={summonses.map(summons => ({
        value: summons.id,
        label: getDisplayNumber(summons),
        description: joinDetails(
          t(`common:documentTypes.${summons.type}`),
          formatDate(summons.issuedAt),
          getStatusName(summons),
        ),
      }))}
    />
  );
}
