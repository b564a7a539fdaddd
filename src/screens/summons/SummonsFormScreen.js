import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CheckboxListField,
  RadioListField,
  SegmentedField,
  TextField,
} from '../../components';
import { assessPermits } from '../../domain/permitVerdict';
import {
  createEscalationValues,
  createSummonsValues,
  listIssuableSummonsTypes,
  NO_PERMIT_REASON,
} from '../../domain/summonsDefaults';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useProfile } from '../../hooks/useProfile';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { TOUCH_TARGET_SIZE } from '../../theme';
import { DocumentForm } from '../document/DocumentForm';
import { DocumentFormLoader } from '../document/DocumentFormLoader';
import { PhotoField } from '../photo/PhotoField';
import { DeadlineField } from './DeadlineField';
import { RecipientField } from './RecipientField';

const startsDraft = ({ reasons, photos }) =>
  reasons.length > 0 || photos.length > 0;

function SummonsForm({ property, draft, sourceDocument, initialValues }) {
  const { t } = useTranslation('summons');
  const { permissions } = useProfile();
  const settings = useSettings();
  const { verdict } = assessPermits(property, useToday());
  const TypeField = useIsNarrow() ? RadioListField : SegmentedField;
  const issuableTypes = listIssuableSummonsTypes(permissions);
  const isPreselected =
    verdict !== 'valid' && !initialValues && !sourceDocument;
  const form = useForm({
    defaultValues: {
      ...createSummonsValues(property, verdict),
      photos: [],
      ...(initialValues ??
        (sourceDocument &&
          createEscalationValues(sourceDocument, permissions))),
    },
  });
  // A role that issues no summons can still read its earlier draft.
  const shownTypes =
    issuableTypes.length > 0 ? issuableTypes : [form.getValues('type')];

  // A draft or an earlier summons can name a reason that the settings no longer have.
  const listCurrentReasons = reasons =>
    settings.reasons
      .map(({ code }) => code)
      .filter(code => reasons.includes(code));

  return (
    <DocumentForm
      form={form}
      schema="SummonsInput"
      title={t('title')}
      property={property}
      draft={draft}
      startsDraft={startsDraft}
      prepareValues={values => ({
        ...values,
        reasons: listCurrentReasons(values.reasons),
      })}
    >
      <TypeField
        name="type"
        label={t('type')}
        icon="megaphone-outline"
        options={shownTypes.map(type => ({
          value: type,
          label: t(`common:documentTypes.${type}`),
        }))}
        validate={type =>
          issuableTypes.includes(type) ? undefined : t('typeForbidden')
        }
      />
      <CheckboxListField
        name="reasons"
        label={t('reasons')}
        icon="list-outline"
        requiredMessage={t('reasonsRequired')}
        validate={reasons =>
          listCurrentReasons(reasons).length > 0
            ? undefined
            : t('reasonsRequired')
        }
        options={settings.reasons.map(({ code, label, legalReference }) => ({
          value: code,
          label,
          description:
            code === NO_PERMIT_REASON && isPreselected
              ? t(`preselected.${verdict}`)
              : legalReference,
        }))}
      >
        <TextField
          name="reasonText"
          label={t('reasonText')}
          placeholder={t('reasonTextPlaceholder')}
          multiline
          isNested
          isLabelHidden
          inputProps={{ inputStyle: styles.reasonText }}
        />
      </CheckboxListField>
      <RecipientField property={property} />
      <DeadlineField />
      <TextField
        name="observations"
        label={t('observations')}
        icon="eye-outline"
        placeholder={t('observationsPlaceholder')}
        multiline
      />
      <PhotoField />
    </DocumentForm>
  );
}

export function SummonsFormScreen({ route }) {
  const { t } = useTranslation('summons');

  return (
    <DocumentFormLoader
      title={t('title')}
      params={route.params}
      Form={SummonsForm}
    />
  );
}

const styles = StyleSheet.create({
  reasonText: { minHeight: TOUCH_TARGET_SIZE },
});
