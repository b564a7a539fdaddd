import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FormScreen,
  showToast,
  useSheets,
  useUnsavedChangesGuard,
} from '../../components';
import {
  createDocumentContent,
  splitFormValues,
} from '../../domain/documentContent';
import { createId } from '../../domain/id';
import { createSnapshot } from '../../domain/snapshot';
import { useActions } from '../../hooks/useActions';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { SourceDocumentBanners } from './DocumentLinkBanner';
import { DraftSummary } from './DraftSummary';
import { OtherDraftBanner } from './OtherDraftBanner';
import { useDraftAutosave } from './useDraftAutosave';

/**
 * What every document form shares: the draft, its deletion, and Preview. `children` are the fields.
 *
 * @param {object} props
 * @param {string} [props.type] The document type, unless the form has a `type` field.
 * @param {object} [props.draft] The reopened draft.
 * @param {(values: object) => boolean} [props.startsDraft] Whether an edit creates the draft. By default any does.
 * @param {(values: object) => object} [props.prepareValues] Converts valid values before they are previewed.
 */
export function DocumentForm({
  form,
  schema,
  title,
  type,
  property,
  draft,
  startsDraft = () => true,
  prepareValues = values => values,
  children,
}) {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const sheets = useSheets();
  const actions = useActions();
  const settings = useSettings();
  const today = useToday();
  const getProblemMessage = useProblemMessage();
  const [id] = useState(() => draft?.id ?? createId());

  const createDraft = values => ({
    ...draft,
    id,
    propertyId: property.id,
    type: type ?? values.type,
    ...splitFormValues(values),
  });
  const { status, error, saveDraft } = useDraftAutosave({
    form,
    hasDraft: Boolean(draft),
    createDraft,
    startsDraft,
  });
  // An issue removes this screen from behind the preview, which must not be questioned.
  const allowLeaving = useUnsavedChangesGuard(
    isFocused && ['unsaved', 'failed'].includes(status),
    { onSaveDraft: saveDraft },
  );

  function openPreview(values) {
    const previewedDraft = createDraft(prepareValues(values));
    const snapshot = createSnapshot(property, settings, today);
    navigation.navigate('DocumentPreview', {
      draft: previewedDraft,
      content: createDocumentContent(previewedDraft, snapshot),
    });
  }

  async function deleteDraft() {
    const isConfirmed = await sheets.confirm({
      icon: 'trash-outline',
      title: t('draft.deleteTitle'),
      message: t('draft.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await actions.deleteDraft(id);
    } catch (deleteError) {
      await sheets.showFailure({
        title: t('draft.deleteFailed'),
        error: deleteError,
      });
      return;
    }
    showToast(t('draft.deleted'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      schema={schema}
      title={
        form.getValues('correctedDocumentId') ? t('correctionTitle') : title
      }
      actions={[
        ['saved', 'failed'].includes(status) && {
          icon: 'trash-outline',
          label: t('draft.delete'),
          onPress: deleteDraft,
        },
      ]}
      footer={
        status === 'failed' && (
          <Banner
            role="alert"
            tone="danger"
            icon="alert-circle"
            title={t('draft.saveFailed')}
            message={getProblemMessage(error)}
          />
        )
      }
      submitLabel={t('preview')}
      onSubmit={openPreview}
    >
      <DraftSummary property={property} isSaved={status === 'saved'} />
      <SourceDocumentBanners content={form.getValues()} />
      {!draft && (
        <OtherDraftBanner
          draftId={id}
          propertyId={property.id}
          type={type ?? form.getValues('type')}
        />
      )}
      {children}
    </FormScreen>
  );
}
