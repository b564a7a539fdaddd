import { useTranslation } from 'react-i18next';
import { Banner, DateField, FormScreen, TextField } from '../../components';
import { addDays } from '../../domain/deadline';
import { getDisplayNumber } from '../../domain/documentTypes';
import { useActions } from '../../hooks/useActions';
import { useFormatters } from '../../hooks/useFormatters';
import { CASE_EVENT_ICONS } from '../caseHistory/caseAppearances';
import { useEventForm } from '../caseHistory/useEventForm';
import { DocumentLoader } from '../document/DocumentLoader';

const TYPES_WITH_REASON = ['extended', 'withdrawn'];

function NewDeadlineField({ currentDueOn }) {
  const { t } = useTranslation('case');
  const { formatDate } = useFormatters();
  const date = formatDate(currentDueOn);
  return (
    <DateField
      name="dueOn"
      icon="calendar-outline"
      label={t('followUp.newDeadline')}
      hint={t('followUp.currentDeadline', { date })}
      constraint={{ required: true }}
      minimumDate={addDays(currentDueOn, 1)}
      validate={dueOn =>
        dueOn <= currentDueOn
          ? t('followUp.deadlineTooEarly', { date })
          : undefined
      }
    />
  );
}

function FollowUpForm({ summons, type }) {
  const { t } = useTranslation('case');
  const { recordFollowUp } = useActions();
  const formProps = useEventForm({
    defaultValues: { dueOn: null, note: '' },
    commit: input =>
      recordFollowUp({
        ...input,
        type,
        propertyId: summons.propertyId,
        documentId: summons.id,
      }),
    successMessage: t('followUp.recorded'),
  });
  const needsReason = TYPES_WITH_REASON.includes(type);

  return (
    <FormScreen
      {...formProps}
      schema="FollowUpInput"
      title={getDisplayNumber(summons)}
      submitLabel={t(`followUp.actions.${type}.label`)}
    >
      <Banner
        icon={CASE_EVENT_ICONS[type]}
        title={t(`followUp.actions.${type}.description`)}
        message={t('followUp.permanent')}
      />
      {type === 'extended' && (
        <NewDeadlineField currentDueOn={summons.currentDueOn} />
      )}
      <TextField
        name="note"
        icon="document-text-outline"
        label={t(needsReason ? 'followUp.reason' : 'event.note')}
        constraint={{ required: needsReason, minLength: needsReason ? 1 : 0 }}
        requiredMessage={t('followUp.reasonRequired')}
        multiline
      />
    </FormScreen>
  );
}

/** Route params: `documentId`, and the `FollowUpType` as `type`. */
export function FollowUpFormScreen({ route }) {
  const { documentId, type } = route.params;
  const { t } = useTranslation('case');
  return (
    <DocumentLoader documentId={documentId} title={t('followUp.title')}>
      {summons => <FollowUpForm summons={summons} type={type} />}
    </DocumentLoader>
  );
}
