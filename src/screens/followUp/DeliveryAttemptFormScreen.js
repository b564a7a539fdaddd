import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, RadioListField, TextField } from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { getDisplayNumber } from '../../domain/documentTypes';
import { useActions } from '../../hooks/useActions';
import { useDraft } from '../../hooks/useDraft';
import { useWorkspace } from '../../hooks/useWorkspace';
import { OccurredAtField } from '../caseHistory/OccurredAtField';
import { useCaseForm } from '../caseHistory/useCaseForm';
import { DraftSummary } from '../document/DraftSummary';
import { PhotoField } from '../photo/PhotoField';
import { SignatureField } from '../signature/SignatureField';
import { DocumentLoader } from './DocumentLoader';

const REQUIRED_TEXT = { required: true, minLength: 1 };

/** Leaves out what was entered for another method before the officer changed their choice. */
function omitOtherMethods({
  recipientName,
  signatureUrl,
  trackingNumber,
  ...input
}) {
  return {
    ...input,
    ...(input.method === 'handedOver' && { recipientName, signatureUrl }),
    ...(input.method === 'mailed' && { trackingNumber }),
  };
}

function MethodFields() {
  const { t } = useTranslation('case');
  const method = useWatch({ name: 'method' });
  const needsPhoto = method === 'postedOnSite';
  return (
    <>
      {method === 'handedOver' && (
        <>
          <TextField
            name="recipientName"
            icon="person-outline"
            label={t('delivery.recipientName')}
            constraint={REQUIRED_TEXT}
            requiredMessage={t('delivery.recipientNameRequired')}
          />
          <SignatureField
            label={t('delivery.signature')}
            requiredMessage={t('delivery.signatureRequired')}
          />
        </>
      )}
      {method === 'mailed' && (
        <TextField
          name="trackingNumber"
          icon="barcode-outline"
          label={t('delivery.trackingNumber')}
          constraint={REQUIRED_TEXT}
          requiredMessage={t('delivery.trackingNumberRequired')}
          inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
        />
      )}
      <PhotoField
        constraint={{ required: needsPhoto, minItems: needsPhoto ? 1 : 0 }}
        requiredMessage={t('delivery.photoRequired')}
      />
    </>
  );
}

function DeliveryAttemptForm({ document }) {
  const { t } = useTranslation('case');
  const { clock } = useWorkspace();
  const { recordDeliveryAttempt } = useActions();
  const { propertyId } = document;
  const { form, onSubmit, isSaved } = useCaseForm({
    draftType: 'deliveryAttempt',
    propertyId,
    defaultValues: {
      documentId: document.id,
      method: null,
      occurredAt: new Date(clock.now()).toISOString(),
      recipientName: document.recipientName,
      signatureUrl: null,
      trackingNumber: '',
      note: '',
    },
    commit: input =>
      recordDeliveryAttempt({ ...omitOtherMethods(input), propertyId }),
    successMessage: t('delivery.recorded'),
  });

  return (
    <FormScreen
      form={form}
      schema="DeliveryAttemptInput"
      title={getDisplayNumber(document)}
      submitLabel={t('delivery.record')}
      onSubmit={onSubmit}
    >
      <DraftSummary property={document.snapshot} isSaved={isSaved} />
      <RadioListField
        name="method"
        icon="mail-outline"
        label={t('delivery.method')}
        options={constraints.DeliveryAttemptInput.method.enum.map(method => ({
          value: method,
          label: t(`delivery.methods.${method}`),
        }))}
      />
      <MethodFields />
      <OccurredAtField />
      <TextField
        name="note"
        icon="document-text-outline"
        label={t('event.note')}
        multiline
      />
    </FormScreen>
  );
}

/** Route params: `documentId`, or the `draftId` of an attempt that was started. */
export function DeliveryAttemptFormScreen({ route }) {
  const { t } = useTranslation('case');
  const draft = useDraft(route.params.draftId);
  const [documentId] = useState(
    draft?.values.documentId ?? route.params.documentId,
  );
  return (
    <DocumentLoader
      documentId={documentId}
      title={t('draftTypes.deliveryAttempt')}
    >
      {document => <DeliveryAttemptForm document={document} />}
    </DocumentLoader>
  );
}
