import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components';
import { createChecklist } from '../../domain/checklist';
import { useSettings } from '../../hooks/useSettings';
import { DocumentForm } from '../document/DocumentForm';
import { DocumentFormLoader } from '../document/DocumentFormLoader';
import { PhotoField } from '../photo/PhotoField';
import { SignatureField } from '../signature/SignatureField';
import { ChecklistFields } from './ChecklistFields';

const VERDICT_TONES = { compliant: 'success', noncompliant: 'danger' };

function ComplianceForm({ property, draft, initialValues }) {
  const { t } = useTranslation('compliance');
  const [defaultTemplate] = useSettings().checklistTemplates;
  const form = useForm({
    defaultValues: {
      templateName: initialValues ? null : defaultTemplate?.name,
      items: createChecklist(defaultTemplate),
      verdict: null,
      photos: [],
      signatureUrl: null,
      ...initialValues,
    },
  });

  return (
    <DocumentForm
      form={form}
      schema="ComplianceInput"
      type="compliance"
      title={t('title')}
      property={property}
      draft={draft}
    >
      <ChecklistFields />
      <SegmentedField
        name="verdict"
        label={t('verdict')}
        icon="ribbon-outline"
        isRequired
        requiredMessage={t('verdictRequired')}
        options={Object.entries(VERDICT_TONES).map(([value, tone]) => ({
          value,
          tone,
          label: t(`common:complianceVerdicts.${value}`),
        }))}
      />
      <PhotoField />
      <SignatureField isOfficerSigning />
    </DocumentForm>
  );
}

export function ComplianceFormScreen({ route }) {
  const { t } = useTranslation('compliance');

  return (
    <DocumentFormLoader
      title={t('title')}
      params={route.params}
      Form={ComplianceForm}
    />
  );
}
