import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  FieldCard,
  Sheet,
  useField,
} from '../../components';
import { useProfile } from '../../hooks/useProfile';
import { SignatureImage } from './SignatureImage';
import { SignaturePadModal } from './SignaturePadModal';

function SavedSignatureSheet({ profile, onClose }) {
  const { t } = useTranslation('signature');

  return (
    <Sheet title={t('reuse.title')} onClose={onClose}>
      {close => (
        <>
          <SignatureImage signatureUrl={profile.signatureUrl} />
          <AppText color="textSecondary">
            {t('reuse.message', { name: profile.fullName })}
          </AppText>
          <Button label={t('reuse.confirm')} onPress={() => close(true)} />
          <Button
            variant="outline"
            label={t('common:actions.cancel')}
            onPress={() => close()}
          />
        </>
      )}
    </Sheet>
  );
}

/**
 * A form field whose value is a PNG data URL, or null. It takes the options of `useField`.
 * `isOfficerSigning` offers the signature saved on the officer's profile, after a confirmation.
 */
export function SignatureField({
  name = 'signatureUrl',
  isOfficerSigning = false,
  ...props
}) {
  const { t } = useTranslation('signature');
  const profile = useProfile();
  const { value, onChange, error, isRequired } = useField({
    name,
    constraint: { required: true, minLength: 1 },
    requiredMessage: t('field.required'),
    ...props,
  });
  const [openDialog, setOpenDialog] = useState(null);
  const label = props.label ?? t('title');

  function closeSavedSignatureSheet(isConfirmed) {
    setOpenDialog(null);
    if (isConfirmed) {
      onChange(profile.signatureUrl);
    }
  }

  return (
    <FieldCard
      label={label}
      icon="create-outline"
      error={error}
      isRequired={isRequired}
      {...props}
    >
      {Boolean(value) && <SignatureImage signatureUrl={value} />}
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          icon="create-outline"
          label={t(value ? 'field.signAgain' : 'field.sign')}
          onPress={() => setOpenDialog('pad')}
        />
        {Boolean(value) && (
          <Button
            variant="outline"
            isCompact
            icon="close-outline"
            label={t('common:actions.clear')}
            onPress={() => onChange(null)}
          />
        )}
        {!value && isOfficerSigning && Boolean(profile.signatureUrl) && (
          <Button
            variant="outline"
            isCompact
            label={t('field.useSaved')}
            onPress={() => setOpenDialog('savedSignature')}
          />
        )}
      </ButtonRow>
      {openDialog === 'pad' && (
        <SignaturePadModal
          title={label}
          onSign={onChange}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'savedSignature' && (
        <SavedSignatureSheet
          profile={profile}
          onClose={closeSavedSignatureSheet}
        />
      )}
    </FieldCard>
  );
}
