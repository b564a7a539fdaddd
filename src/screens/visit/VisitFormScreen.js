import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '../../components';
import { useActions } from '../../hooks/useActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useWorkspace';
import { joinDetails } from '../../i18n/joinDetails';
import { OccurredAtField } from '../caseHistory/OccurredAtField';
import { useCaseForm } from '../caseHistory/useCaseForm';
import { DraftFormScreen } from '../draft/DraftFormScreen';
import { PhotoField } from '../photo/PhotoField';
import { PropertyLoader } from '../property/PropertyLoader';

function VisitForm({ property }) {
  const { t } = useTranslation('case');
  const { formatPercent } = useFormatters();
  const { clock } = useWorkspace();
  const { recordVisit } = useActions();
  const formProps = useCaseForm({
    type: 'visit',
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
    <DraftFormScreen
      {...formProps}
      schema="VisitInput"
      title={t('visit.title')}
      subject={joinDetails(property.address, property.parcelRef)}
      submitLabel={t('visit.submit')}
    >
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
    </DraftFormScreen>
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
