import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createDocumentContent } from '../../domain/documentContent';
import { createSnapshot } from '../../domain/snapshot';
import { listSourceLinks } from '../../domain/sourceLinks';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { DraftFormScreen } from '../draft/DraftFormScreen';
import { useFormDraft } from '../draft/useFormDraft';
import { FormSourceBanner } from './FormSourceBanner';

/**
 * The form of a document, which leads to its preview. `children` are the fields. `type`, `draft` and
 * `startsDraft` go to `useFormDraft`.
 *
 * @param {object} props
 * @param {(values: object) => object} [props.prepareValues] Converts valid values before they are previewed.
 */
export function DocumentForm({
  form,
  schema,
  title,
  type,
  property,
  draft,
  startsDraft,
  prepareValues = values => values,
  children,
}) {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const settings = useSettings();
  const today = useToday();
  const formDraft = useFormDraft({
    form,
    draft,
    type,
    propertyId: property.id,
    startsDraft,
  });
  const [sourceLink] = listSourceLinks(form.getValues());

  function openPreview(values) {
    const previewedDraft = formDraft.createDraft(prepareValues(values));
    const snapshot = createSnapshot(property, settings, today);
    navigation.navigate('DocumentPreview', {
      draft: previewedDraft,
      content: createDocumentContent(previewedDraft, snapshot),
    });
  }

  return (
    <DraftFormScreen
      form={form}
      formDraft={formDraft}
      schema={schema}
      title={
        form.getValues('correctedDocumentId') ? t('correctionTitle') : title
      }
      subject={joinDetails(property.address, property.parcelRef)}
      submitLabel={t('preview')}
      onSubmit={openPreview}
    >
      {sourceLink && <FormSourceBanner link={sourceLink} />}
      {children}
    </DraftFormScreen>
  );
}
