import { useTranslation } from 'react-i18next';
import { showToast, useSheets } from '../../components';
import { useActions } from '../../hooks/useActions';

/** Returns a function that deletes a draft after a confirmation, and resolves to whether it did. */
export function useDeleteDraft() {
  const { t } = useTranslation('document');
  const sheets = useSheets();
  const actions = useActions();

  return async function deleteDraft(id) {
    const isConfirmed = await sheets.confirm({
      icon: 'trash-outline',
      title: t('draft.deleteTitle'),
      message: t('draft.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await actions.deleteDraft(id);
    } catch (error) {
      await sheets.showFailure({ title: t('draft.deleteFailed'), error });
      return false;
    }
    showToast(t('draft.deleted'));
    return true;
  };
}
