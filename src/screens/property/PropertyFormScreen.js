import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  NumberField,
  OnlineOnlyBanner,
  TextField,
  useRecordForm,
} from '../../components';
import { createId } from '../../domain/id';
import {
  useCreatePropertyMutation,
  useUpdatePropertyMutation,
} from '../../store/registerMutations';
import { OfficerPickerField } from '../officer/OfficerPickerField';
import { AddressField } from '../route/AddressField';
import { MapPinField, useSetPin } from './MapPinField';
import { PropertyLoader } from './PropertyLoader';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false };
const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

function getFormValues(property = {}) {
  return {
    address: property.address ?? '',
    lat: property.lat ?? null,
    lon: property.lon ?? null,
    parcelRef: property.parcelRef ?? '',
    zone: property.zone ?? '',
    surfaceM2: property.surfaceM2 ?? null,
    progressPct: property.progressPct ?? null,
    ownerName: property.ownerName ?? '',
    ownerPhone: property.ownerPhone ?? '',
    developerName: property.developerName ?? '',
    assignedOfficerIds: property.assignedOfficerIds ?? [],
  };
}

function getFormMode(property) {
  if (!property) {
    return 'create';
  }
  return property.registration === 'reported' ? 'confirm' : 'edit';
}

/** Choosing a suggestion also moves the pin. */
function PinnedAddressField(props) {
  return <AddressField onPick={useSetPin()} {...props} />;
}

function PropertyForm({ property }) {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const [newId] = useState(createId);
  const [createProperty] = useCreatePropertyMutation();
  const [updateProperty] = useUpdatePropertyMutation();
  const { form, onSubmit } = useRecordForm({
    values: getFormValues(property),
    save: fields =>
      (property
        ? updateProperty({
            ...fields,
            id: property.id,
            revision: property.revision,
          })
        : createProperty({ ...fields, id: newId })
      ).unwrap(),
    getSavedMessage: () => t('form.saved'),
    fieldMessages: { 'parcelRef.duplicate': t('form.parcelDuplicate') },
    onSaved: property
      ? undefined
      : () => navigation.replace('PropertyDetail', { propertyId: newId }),
  });
  const getFieldProps = (name, icon) => ({
    name,
    icon,
    label: t(`fields.${name}`),
  });

  return (
    <FormScreen
      form={form}
      schema="PropertyFields"
      title={t(`form.titles.${getFormMode(property)}`)}
      onSubmit={onSubmit}
    >
      <OnlineOnlyBanner />
      <PinnedAddressField
        {...getFieldProps('address', 'home-outline')}
        requiredMessage={t('form.addressRequired')}
      />
      <MapPinField isRequired={!property} />
      <TextField
        {...getFieldProps('parcelRef', 'grid-outline')}
        requiredMessage={t('form.parcelRequired')}
        inputProps={CODE_INPUT_PROPS}
      />
      <TextField
        {...getFieldProps('zone', 'map-outline')}
        inputProps={CODE_INPUT_PROPS}
      />
      <NumberField
        {...getFieldProps('surfaceM2', 'resize-outline')}
        unit="m²"
      />
      <NumberField
        {...getFieldProps('progressPct', 'construct-outline')}
        unit="%"
        isInteger
      />
      <TextField
        {...getFieldProps('ownerName', 'person-outline')}
        inputProps={NAME_INPUT_PROPS}
      />
      <TextField
        {...getFieldProps('ownerPhone', 'call-outline')}
        inputProps={{ inputMode: 'tel' }}
      />
      <TextField
        {...getFieldProps('developerName', 'briefcase-outline')}
        inputProps={NAME_INPUT_PROPS}
      />
      <OfficerPickerField name="assignedOfficerIds" />
    </FormScreen>
  );
}

export function PropertyFormScreen({ route }) {
  const { t } = useTranslation('property');
  const propertyId = route.params?.propertyId;
  if (!propertyId) {
    return <PropertyForm />;
  }
  return (
    <PropertyLoader propertyId={propertyId} title={t('form.titles.edit')}>
      {property => <PropertyForm property={property} />}
    </PropertyLoader>
  );
}
