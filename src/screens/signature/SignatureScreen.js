import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyState,
  Screen,
  ScrollContent,
  showToast,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';
import { useUpdateSignatureMutation } from '../../store/registerMutations';
import { SignatureImage } from './SignatureImage';
import { SignaturePadModal } from './SignaturePadModal';

export function SignatureScreen() {
  const { t } = useTranslation('signature');
  const { fullName, signatureUrl } = useProfile();
  const isOnline = useIsOnline();
  const [updateSignature] = useUpdateSignatureMutation();
  const [isPadOpen, setIsPadOpen] = useState(false);

  async function saveSignature(drawnSignatureUrl) {
    await updateSignature({ signatureUrl: drawnSignatureUrl }).unwrap();
    showToast(t('profile.saved'));
  }

  return (
    <Screen
      title={t('profile.title')}
      footer={
        <Button
          icon="create-outline"
          label={t(signatureUrl ? 'profile.replace' : 'profile.draw')}
          disabled={!isOnline}
          onPress={() => setIsPadOpen(true)}
        />
      }
    >
      <ScrollContent>
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title={t('profile.offlineTitle')}
            message={t('profile.offlineMessage')}
          />
        )}
        {signatureUrl ? (
          <Card title={fullName}>
            <SignatureImage signatureUrl={signatureUrl} />
            <AppText variant="secondary">{t('profile.note')}</AppText>
          </Card>
        ) : (
          <EmptyState
            icon="create-outline"
            title={t('profile.emptyTitle')}
            message={t('profile.emptyMessage')}
          />
        )}
      </ScrollContent>
      {isPadOpen && (
        <SignaturePadModal
          title={t('profile.title')}
          onSign={saveSignature}
          onClose={() => setIsPadOpen(false)}
        />
      )}
    </Screen>
  );
}
