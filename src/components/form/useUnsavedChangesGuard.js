import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../sheets/useSheets';

/**
 * Asks before the screen closes with unsaved changes. With `onSaveDraft` it also
 * offers "Save draft", and stays on the screen if that resolves to false.
 * @returns {() => void} `allowLeaving`, to call before navigating after a save.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges,
  { onSaveDraft } = {},
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const isLeavingAllowedRef = useRef(false);

  async function confirmLeaving() {
    const choice = await sheets.showMessage({
      icon: 'create-outline',
      tone: 'warning',
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      actions: [
        onSaveDraft && { value: 'save', label: t('unsavedChanges.saveDraft') },
        { label: t('unsavedChanges.keepEditing') },
        {
          value: 'discard',
          label: t('unsavedChanges.discard'),
          tone: 'danger',
        },
      ],
    });
    return choice === 'save'
      ? (await onSaveDraft()) !== false
      : choice === 'discard';
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmLeaving())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
