import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  OnlineOnlyBanner,
  RadioListField,
  TextField,
  useRecordForm,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { createId } from '../../domain/id';
import {
  useInviteOfficerMutation,
  useUpdateOfficerMutation,
} from '../../store/officerQueries';
import { useOfficer } from './useOfficer';

const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** Edits the officer of `route.params.officerId`, whom the previous screen has loaded, or invites a new one. */
export function OfficerFormScreen({ route }) {
  const { t } = useTranslation('officer');
  const { data: officer } = useOfficer(route.params?.officerId);
  const [newOfficerId] = useState(createId);
  const [inviteOfficer] = useInviteOfficerMutation();
  const [updateOfficer] = useUpdateOfficerMutation();
  const { form, onSubmit } = useRecordForm({
    values: {
      fullName: officer?.fullName ?? '',
      email: officer?.email ?? '',
      badgeNo: officer?.badgeNo ?? '',
      role: officer?.role ?? 'control',
    },
    save: fields =>
      (officer
        ? updateOfficer({ ...officer, ...fields })
        : inviteOfficer({ id: newOfficerId, ...fields })
      ).unwrap(),
    getSavedMessage: ({ email }) =>
      officer ? t('form.saved') : t('invitationSent', { email }),
    fieldMessages: { 'email.duplicate': t('form.emailDuplicate') },
  });

  return (
    <FormScreen
      form={form}
      schema="OfficerFields"
      title={t(officer ? 'form.editTitle' : 'list.invite')}
      submitLabel={officer ? undefined : t('form.sendInvitation')}
      onSubmit={onSubmit}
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
