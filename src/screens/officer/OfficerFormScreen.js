import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  OnlineOnlyBanner,
  RadioListField,
  showToast,
  TextField,
  useSaveFailure,
  useUnsavedChangesGuard,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { createId } from '../../domain/id';
import { omitBlankValues } from '../../domain/validation';
import {
  useInviteOfficerMutation,
  useUpdateOfficerMutation,
} from '../../store/officerQueries';

const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** Edits `route.params.officer`, or invites a new officer without it. */
export function OfficerFormScreen({ navigation, route }) {
  const officer = route.params?.officer;
  const { t } = useTranslation('officer');
  const [newOfficerId] = useState(createId);
  const [inviteOfficer] = useInviteOfficerMutation();
  const [updateOfficer] = useUpdateOfficerMutation();
  const form = useForm({
    defaultValues: {
      fullName: officer?.fullName ?? '',
      email: officer?.email ?? '',
      badgeNo: officer?.badgeNo ?? '',
      role: officer?.role ?? 'control',
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const showSaveFailure = useSaveFailure(form, {
    'email.duplicate': t('form.emailDuplicate'),
  });

  async function saveOfficer(values) {
    const fields = omitBlankValues(values);
    const { error } = await (officer
      ? updateOfficer({ ...officer, ...fields })
      : inviteOfficer({ id: newOfficerId, ...fields }));
    if (error) {
      await showSaveFailure(error);
      return;
    }
    showToast(t(officer ? 'form.saved' : 'invitationSent', fields));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      schema="OfficerFields"
      title={t(officer ? 'form.editTitle' : 'list.invite')}
      submitLabel={officer ? undefined : t('form.sendInvitation')}
      onSubmit={saveOfficer}
    >
      <OnlineOnlyBanner />
      <TextField
        name="fullName"
        icon="person-outline"
        label={t('fields.fullName')}
        requiredMessage={t('form.fullNameRequired')}
        inputProps={{ autoCapitalize: 'words' }}
      />
      <TextField
        name="email"
        icon="mail-outline"
        label={t('fields.email')}
        hint={t(officer ? 'form.emailChangeHint' : 'form.emailHint')}
        requiredMessage={t('form.emailRequired')}
        inputProps={EMAIL_INPUT_PROPS}
      />
      <TextField
        name="badgeNo"
        icon="id-card-outline"
        label={t('fields.badgeNo')}
        requiredMessage={t('form.badgeNoRequired')}
        inputProps={{ autoCapitalize: 'characters' }}
      />
      <RadioListField
        name="role"
        icon="shield-checkmark-outline"
        label={t('fields.role')}
        options={constraints.OfficerFields.role.enum.map(role => ({
          value: role,
          label: t(`common:roles.${role}`),
          description: t(`roleDescriptions.${role}`),
        }))}
      />
    </FormScreen>
  );
}
