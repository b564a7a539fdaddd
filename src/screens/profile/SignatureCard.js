import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FieldCard } from '../../components';
import { SignatureImage } from '../signature/SignatureImage';

export function SignatureCard({ signatureUrl }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <FieldCard icon="pencil-outline" label={t('signature.title')}>
      {signatureUrl ? (
        <SignatureImage signatureUrl={signatureUrl} />
      ) : (
        <AppText variant="secondary">{t('signature.missing')}</AppText>
      )}
      <Button
        isCompact
        variant="outline"
        label={t(signatureUrl ? 'signature.replace' : 'signature.add')}
        onPress={() => navigation.navigate('Signature')}
      />
    </FieldCard>
  );
}
