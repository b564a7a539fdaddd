import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../components';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useSession } from '../../hooks/useSession';
import { BrandLayout } from './BrandLayout';

/** Shown when the officer is signed in and their local data did not open. */
export function StorageFailureScreen() {
  const { t } = useTranslation('signIn');
  const { problem, retry, signOut } = useSession();
  const getProblemMessage = useProblemMessage();
  const footer = (
    <>
      <Button label={t('common:actions.retry')} onPress={() => retry()} />
      <Button
        variant="text"
        label={t('profile:signOut.action')}
        onPress={() => signOut()}
      />
    </>
  );
  return (
    <BrandLayout footer={footer}>
      <Banner
        role="alert"
        icon="alert-circle"
        tone="danger"
        title={t('storageFailure.title')}
        message={`${getProblemMessage(problem)} ${t('storageFailure.message')}`}
      />
    </BrandLayout>
  );
}
