import { useTranslation } from 'react-i18next';
import { FormScreen, OnlineOnlyBanner, TextField } from '../../components';
import { useSettingsForm } from './useSettingsForm';

export function WordingFormScreen({ route }) {
  const { type } = route.params;
  const { t } = useTranslation('settings');
  const { formScreenProps } = useSettingsForm({
    sampleType: type,
    getDefaultValues: ({ wording }) => wording[type],
    applyValues: ({ wording }, values) => ({
      wording: { ...wording, [type]: values },
    }),
  });

  return (
    <FormScreen
      schema="Wording"
      title={t(`common:documentTypes.${type}`)}
      {...formScreenProps}
    >
      <OnlineOnlyBanner />
      <TextField
        name="requiredAction"
        icon="construct-outline"
        label={t('wording.requiredAction')}
        hint={t('documentLanguageHint')}
        multiline
      />
      <TextField
        name="appeal"
        icon="scale-outline"
        label={t('wording.appeal')}
        hint={t('wording.appealHint')}
        multiline
      />
    </FormScreen>
  );
}
