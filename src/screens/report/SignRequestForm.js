import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen } from '../../components';
import { createId } from '../../domain/id';
import { createSignedReport } from '../../domain/signatureRequests';
import { SignatureField } from '../signature/SignatureField';
import { RequestContent } from './RequestContent';

/** Lets a sworn officer sign a pending request as it stands, or return it. */
export function SignRequestForm({ request }) {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const [id] = useState(createId);
  const form = useForm({ defaultValues: { signatureUrl: null } });

  function openReturnForm() {
    navigation.navigate('ReturnRequest', {
      requestId: request.id,
      propertyId: request.propertyId,
      authorName: request.officer.fullName,
    });
  }

  return (
    <FormScreen
      form={form}
      schema="ReportInput"
      title={t('request.title')}
      footer={
        <Button
          variant="outline"
          icon="arrow-undo-outline"
          label={t('return.open')}
          onPress={openReturnForm}
        />
      }
      submitLabel={t('document:preview')}
      onSubmit={({ signatureUrl }) =>
        navigation.navigate(
          'DocumentPreview',
          createSignedReport(request, { id, signatureUrl }),
        )
      }
    >
      <RequestContent request={request} />
      <SignatureField isOfficerSigning />
    </FormScreen>
  );
}
