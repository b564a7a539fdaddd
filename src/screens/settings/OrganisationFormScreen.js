import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  OnlineOnlyBanner,
  SegmentedField,
  TextField,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { LinesField } from './LinesField';
import { LogoField } from './LogoField';
import { splitLines } from './settingsLists';
import { TimeZoneField } from './TimeZoneField';
import { useSettingsForm } from './useSettingsForm';

export function OrganisationFormScreen() {
  const { t } = useTranslation('settings');
  const { formScreenProps } = useSettingsForm({
    sampleType: 'notice',
    getDefaultValues: settings => ({
      name: settings.name,
      logoUrl: settings.logoUrl ?? null,
      contactLines: settings.contactLines.join('\n'),
      timeZone: settings.timeZone,
      documentLanguage: settings.documentLanguage,
    }),
    applyValues: (settings, values) => ({
      ...values,
      name: values.name.trim(),
      logoUrl: values.logoUrl ?? undefined,
      contactLines: splitLines(values.contactLines),
    }),
  });

  return (
    <FormScreen
      schema="Settings"
      title={t('organisation.title')}
      {...formScreenProps}
    >
      <OnlineOnlyBanner />
      <TextField
        name="name"
        icon="business-outline"
        label={t('organisation.name')}
        requiredMessage={t('organisation.nameRequired')}
      />
      <LogoField name="logoUrl" />
      <LinesField
        name="contactLines"
        icon="call-outline"
        label={t('organisation.contactLines')}
        hint={t('organisation.contactLinesHint')}
        maxLineCount={constraints.Settings.contactLines.maxItems}
      />
      <TimeZoneField name="timeZone" />
      <SegmentedField
        name="documentLanguage"
        icon="language-outline"
        label={t('organisation.documentLanguage')}
        hint={t('organisation.documentLanguageHint')}
        options={constraints.Settings.documentLanguage.enum.map(language => ({
          value: language,
          label: t(`languages.${language}`),
        }))}
      />
    </FormScreen>
  );
}
