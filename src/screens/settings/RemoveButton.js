import { useTranslation } from 'react-i18next';
import { Button, useSheets } from '../../components';

/** Calls `onRemove` once the supervisor has confirmed removing the entry called `name`. */
export function RemoveButton({ name, onRemove }) {
  const { t } = useTranslation('settings');
  const sheets = useSheets();

  async function confirmRemoval() {
    const isConfirmed = await sheets.confirm({
      icon: 'trash-outline',
      title: t('removal.title', { name }),
      message: t('removal.message'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onRemove();
    }
  }

  return (
    <Button
      variant="outline"
      tone="danger"
      icon="trash-outline"
      label={t('removal.button')}
      onPress={confirmRemoval}
    />
  );
}
