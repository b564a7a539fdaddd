import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, DateTimeField, TextField } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { useWorkspace } from '../../hooks/useWorkspace';
import { DocumentForm } from '../document/DocumentForm';
import { DocumentFormLoader } from '../document/DocumentFormLoader';
import { PhotoField } from '../photo/PhotoField';
import { SignatureField } from '../signature/SignatureField';
import { LinkedSummonsesField } from './LinkedSummonsesField';
import { ReturnBanner } from './ReturnBanner';
import { useReturnedRequest } from './useReturnedRequest';

// The corrected clock can step back while the form is open.
const FUTURE_TOLERANCE_MS = 5 * 60 * 1000;

function ReportForm({ property, draft, initialValues }) {
  const { t } = useTranslation('report');
  const { clock } = useWorkspace();
  const canSign = usePermission('signReport');
  const returnedRequest = useReturnedRequest(draft?.id);
  const form = useForm({
    defaultValues: {
      occurredAt: new Date(clock.now()).toISOString(),
      attendees: '',
      findings: '',
      summonsIds: [],
      photos: [],
      signatureUrl: null,
      ...initialValues,
    },
  });

  return (
    <DocumentForm
      form={form}
      schema="ReportInput"
      type="report"
      title={t('title')}
      property={property}
      draft={draft}
      prepareValues={values =>
        canSign ? values : { ...values, signatureUrl: null }
      }
    >
      {returnedRequest && <ReturnBanner request={returnedRequest} />}
      <DateTimeField
        name="occurredAt"
        label={t('occurredAt')}
        icon="calendar-outline"
        maximumDate={new Date(clock.now())}
        validate={time =>
          Date.parse(time) > clock.now() + FUTURE_TOLERANCE_MS
            ? t('occurredAtInFuture')
            : undefined
        }
      />
      <TextField
        name="attendees"
        label={t('attendees')}
        icon="people-outline"
        placeholder={t('attendeesPlaceholder')}
        multiline
      />
      <TextField
        name="findings"
        label={t('findings')}
        icon="search-outline"
        placeholder={t('findingsPlaceholder')}
        requiredMessage={t('findingsRequired')}
        multiline
      />
      <LinkedSummonsesField propertyId={property.id} />
      <PhotoField />
      {canSign ? (
        <SignatureField isOfficerSigning />
      ) : (
        <Banner
          icon="create"
          title={t('unsignedTitle')}
          message={t('unsignedMessage')}
        />
      )}
    </DocumentForm>
  );
}

export function ReportFormScreen({ route }) {
  const { t } = useTranslation('report');

  return (
    <DocumentFormLoader
      title={t('title')}
      params={route.params}
      Form={ReportForm}
    />
  );
}
