import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Screen } from '../../components';
import { addDays } from '../../domain/deadline';
import { toPhotoReference } from '../../domain/documentContent';
import { useToday } from '../../hooks/useToday';
import { useDraftPdfUriQuery } from '../../store/fileQueries';
import { spacing } from '../../theme';
import { DocumentPaper } from './DocumentPaper';
import { useFinalizeDraft } from './useFinalizeDraft';

export function DraftPreview({ draft, content }) {
  const { t } = useTranslation('document');
  const today = useToday();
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
          label={label}
          isLoading={isCommitting}
          onPress={finalizeDraft}
        />
      }
    >
      <Banner
        icon="eye"
        title={t('draft.previewTitle')}
        message={t('draft.previewMessage')}
        style={styles.banner}
      />
      <DocumentPaper document={document} isDraft pdfQuery={pdfQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.md, marginBottom: 0 },
});
