import { useTranslation } from 'react-i18next';
import { useField } from './useField';

/** `useField` for an input where the user picks one option. */
export function useChoiceField(options) {
  const { t } = useTranslation();
  return useField({
    requiredMessage: t('validation.choiceRequired'),
    ...options,
  });
}
