import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RadioListField, TextField } from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { getDisplayNumber } from '../../domain/documentTypes';
import { useActions } from '../../hooks/useActions';
import { useDraft } from '../../hooks/useDraft';
import { useWorkspace } from '../../hooks/useWorkspace';
import { joinDetails } from '../../i18n/joinDetails';
import { OccurredAtField } from '../caseHistory/OccurredAtField';
import { useCaseForm } from '../caseHistory/useCaseForm';
import { DocumentLoader } from '../document/DocumentLoader';
import { DraftFormScreen } from '../draft/DraftFormScreen';
import { PhotoField } from '../photo/PhotoField';
import { SignatureField } from '../signature/SignatureField';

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
  const formProps = useCaseForm({
    type: 'deliveryAttempt',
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
    <DraftFormScreen
      {...formProps}
      schema="DeliveryAttemptInput"
      title={t('delivery.title')}
      subject={joinDetails(
        getDisplayNumber(document),
        document.snapshot.address,
      )}
      submitLabel={t('delivery.record')}
    >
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
    </DraftFormScreen>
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
