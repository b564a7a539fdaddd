import { useTranslation } from 'react-i18next';
import { FormScreen, NumberField, TextField } from '../../components';
import { useActions } from '../../hooks/useActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useWorkspace';
import { OccurredAtField } from '../caseHistory/OccurredAtField';
import { useCaseForm } from '../caseHistory/useCaseForm';
import { DraftSummary } from '../document/DraftSummary';
import { PhotoField } from '../photo/PhotoField';
import { PropertyLoader } from '../property/PropertyLoader';

function VisitForm({ property }) {
  const { t } = useTranslation('case');
  const { formatPercent } = useFormatters();
  const { clock } = useWorkspace();
  const { recordVisit } = useActions();
  const { form, onSubmit, isSaved } = useCaseForm({
    draftType: 'visit',
    propertyId: property.id,
    defaultValues: {
      occurredAt: new Date(clock.now()).toISOString(),
      progressPct: null,
      note: '',
    },
    commit: input => recordVisit({ ...input, propertyId: property.id }),
    successMessage: t('visit.recorded'),
  });

  return (
    <FormScreen
      form={form}
      schema="VisitInput"
      title={t('visit.title')}
      submitLabel={t('visit.submit')}
      onSubmit={onSubmit}
    >
      <DraftSummary property={property} isSaved={isSaved} />
      <OccurredAtField />
      <NumberField
        name="progressPct"
        icon="construct-outline"
        label={t('visit.progress')}
        note={
          property.progressPct !== undefined &&
          t('visit.previousProgress', {
            percent: formatPercent(property.progressPct),
          })
        }
        unit="%"
        isInteger
      />
      <TextField
        name="note"
        icon="document-text-outline"
        label={t('event.note')}
        placeholder={t('visit.notePlaceholder')}
        multiline
      />
      <PhotoField />
    </FormScreen>
  );
}

export function VisitFormScreen({ route }) {
  const { t } = useTranslation('case');
  return (
    <PropertyLoader
      propertyId={route.params.propertyId}
      title={t('visit.title')}
    >
      {property => <VisitForm property={property} />}
    </PropertyLoader>
  );
}
