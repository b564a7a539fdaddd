import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Screen } from '../../components';
import { addDays } from '../../domain/deadline';
import { toPhotoReference } from '../../domain/documentContent';
import { getIssuePermission } from '../../domain/documentTypes';
import { usePermission } from '../../hooks/usePermission';
import { useToday } from '../../hooks/useToday';
import { useDraftPdfUriQuery } from '../../store/fileQueries';
import { spacing } from '../../theme';
import { ForbiddenDraftBanner } from '../draft/ForbiddenDraftBanner';
import { DocumentPaper } from './DocumentPaper';
import { useFinalizeDraft } from './useFinalizeDraft';

export function DraftPreview({ draft, content }) {
  const { t } = useTranslation('document');
  const today = useToday();
  // The role can change while the preview is open.
  const isAllowed = usePermission(
    content.type === 'report'
      ? 'writeReport'
      : getIssuePermission(content.type),
  );
  const { label, isCommitting, finalizeDraft } = useFinalizeDraft({
    draft,
    content,
  });
  const document = useMemo(
    () => ({
      ...content,
      photos: [...content.photos, ...draft.photos].map(toPhotoReference),
      dueOn: content.deadlineDays && addDays(today, content.deadlineDays),
    }),
    [content, draft, today],
  );
  const pdfQuery = useDraftPdfUriQuery(document);

  return (
    <Screen
      title={t(`common:documentTypes.${content.type}`)}
      footer={
        <Button
          disabled={!isAllowed}
          label={label}
          isLoading={isCommitting}
          onPress={finalizeDraft}
        />
      }
    >
      {isAllowed ? (
        <Banner
          icon="eye"
          title={t('draft.previewTitle')}
          message={t('draft.previewMessage')}
          style={styles.banner}
        />
      ) : (
        <ForbiddenDraftBanner style={styles.banner} />
      )}
      <DocumentPaper document={document} isDraft pdfQuery={pdfQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.md, marginBottom: 0 },
});
