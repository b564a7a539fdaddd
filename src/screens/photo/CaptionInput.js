import { useTranslation } from 'react-i18next';
import { Input } from '../../components';
import constraints from '../../domain/constraints.gen.json';

export function CaptionInput({ value = '', onChange }) {
  const { t } = useTranslation('photo');

  return (
    <Input
      label={t('caption')}
      placeholder={t('captionPlaceholder')}
      value={value}
      maxLength={constraints.PhotoReference.caption.maxLength}
      returnKeyType="done"
      onChangeText={onChange}
    />
  );
}
