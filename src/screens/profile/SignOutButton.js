import { useTranslation } from 'react-i18next';
import { Button, useSheets } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function SignOutButton() {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  const { unsentCount } = useSyncStatus();
  const sheets = useSheets();

  async function confirmAndSignOut() {
    const isConfirmed =
      unsentCount === 0 ||
      (await sheets.confirm({
        icon: 'cloud-upload-outline',
        title: t('signOut.unsentTitle', { count: unsentCount }),
        message: t('signOut.unsentMessage', { count: unsentCount }),
        confirmLabel: t('signOut.confirm'),
        cancelLabel: t('signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Button
      variant="outline"
      tone="danger"
      icon="log-out-outline"
      label={t('signOut.action')}
      onPress={confirmAndSignOut}
    />
  );
}
