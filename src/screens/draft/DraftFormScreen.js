import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen } from '../../components';
import { canUseForm } from '../../domain/documentTypes';
import { findRelatedDraft } from '../../domain/relatedDraft';
import { useDrafts } from '../../hooks/useDrafts';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useProfile } from '../../hooks/useProfile';
import { DraftSummary } from './DraftSummary';
import { ForbiddenDraftBanner } from './ForbiddenDraftBanner';
import { OtherDraftBanner } from './OtherDraftBanner';
import { useDeleteDraft } from './useDeleteDraft';

/** Reads the drafts itself, so that an autosave does not render the form again. */
function RelatedDraftOffer({ newDraft }) {
  const draft = findRelatedDraft(useDrafts(), newDraft);
  return draft ? <OtherDraftBanner draft={draft} /> : null;
}

/**
 * A FormScreen whose input is kept as a draft. Other props go to FormScreen.
 *
 * @param {object} props
 * @param {object} props.formDraft The result of `useFormDraft`.
 * @param {string} props.subject What the form is about, on its first line.
 */
export function DraftFormScreen({
  form,
  formDraft,
  subject,
  children,
  ...screenProps
}) {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const { permissions } = useProfile();
  const getProblemMessage = useProblemMessage();
  const deleteDraft = useDeleteDraft();
  const { id, isReopened, status, error } = formDraft;
  const draft = formDraft.createDraft(form.getValues());
  const isAllowed = canUseForm(draft.type, permissions);

  async function deleteAndLeave() {
    if (await deleteDraft(id)) {
      formDraft.allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      actions={[
        ['saved', 'failed'].includes(status) && {
          icon: 'trash-outline',
          label: t('draft.delete'),
          onPress: deleteAndLeave,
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
      isSubmitDisabled={!isAllowed}
    >
      <DraftSummary subject={subject} isSaved={status === 'saved'} />
      {!isAllowed && <ForbiddenDraftBanner />}
      {!isReopened && <RelatedDraftOffer newDraft={draft} />}
      {children}
    </FormScreen>
  );
}
