import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DateField,
  FormScreen,
  NumberField,
  OnlineOnlyBanner,
  RadioListField,
  TextField,
  useRecordForm,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { createId } from '../../domain/id';
import { joinDetails } from '../../i18n/joinDetails';
import {
  useCreatePermitMutation,
  useUpdatePermitMutation,
} from '../../store/registerMutations';
import { PropertyLoader } from '../property/PropertyLoader';

function getFormValues(permit = {}) {
  return {
    permitNo: permit.permitNo ?? '',
    status: permit.status ?? 'granted',
    issuedOn: permit.issuedOn ?? null,
    expiresOn: permit.expiresOn ?? null,
    authorisedSurfaceM2: permit.authorisedSurfaceM2 ?? null,
  };
}

function PermitForm({ property, permit, title }) {
  const { t } = useTranslation('permit');
  const [newId] = useState(createId);
  const [createPermit] = useCreatePermitMutation();
  const [updatePermit] = useUpdatePermitMutation();
  const { form, onSubmit } = useRecordForm({
    values: getFormValues(permit),
    save: fields =>
      (permit
        ? updatePermit({ ...fields, id: permit.id, revision: permit.revision })
        : createPermit({ ...fields, id: newId, propertyId: property.id })
      ).unwrap(),
    getSavedMessage: () => t('form.saved'),
    fieldMessages: { 'permitNo.duplicate': t('form.numberDuplicate') },
  });
  const dateConstraint = {
    required: useWatch({ control: form.control, name: 'status' }) !== 'pending',
  };
  const getFieldProps = (name, icon) => ({
    name,
    icon,
    label: t(`fields.${name}`),
  });
  const validateExpiry = (expiresOn, { issuedOn }) =>
    expiresOn && issuedOn && expiresOn < issuedOn
      ? t('form.expiryBeforeIssue')
      : undefined;

  return (
    <FormScreen
      form={form}
      schema="PermitFields"
      title={title}
      onSubmit={onSubmit}
    >
      <AppText variant="secondary" align="center">
        {joinDetails(property.address, property.parcelRef)}
      </AppText>
      <OnlineOnlyBanner />
      <TextField
        {...getFieldProps('permitNo', 'document-text-outline')}
        requiredMessage={t('form.numberRequired')}
        inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
      />
      <RadioListField
        {...getFieldProps('status', 'shield-checkmark-outline')}
        options={constraints.PermitFields.status.enum.map(value => ({
          value,
          label: t(`common:permitStatuses.${value}`),
        }))}
      />
      <DateField
        {...getFieldProps('issuedOn', 'calendar-outline')}
        constraint={dateConstraint}
      />
      <DateField
        {...getFieldProps('expiresOn', 'time-outline')}
        constraint={dateConstraint}
        validate={validateExpiry}
      />
      <NumberField
        {...getFieldProps('authorisedSurfaceM2', 'resize-outline')}
        unit="m²"
      />
    </FormScreen>
  );
}

export function PermitFormScreen({ route }) {
  const { t } = useTranslation('permit');
  const { propertyId, permitId } = route.params;
  const title = t(permitId ? 'form.editTitle' : 'form.createTitle');
  return (
    <PropertyLoader propertyId={propertyId} title={title}>
      {property => (
        <PermitForm
          property={property}
          permit={property.permits.find(({ id }) => id === permitId)}
          title={title}
        />
      )}
    </PropertyLoader>
  );
}
