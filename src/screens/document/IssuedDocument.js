import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen, SegmentedControl } from '../../components';
import {
  listDocumentPhotos,
  listSignedPaperPhotos,
} from '../../domain/documentPhotos';
import { isInEffect } from '../../domain/followUp';
import { usePdfUriQuery } from '../../store/fileQueries';
import { useCaseHistoryQuery } from '../../store/localQueries';
import { spacing } from '../../theme';
import { DocumentActions } from './DocumentActions';
import { DocumentDetails } from './DocumentDetails';
import { DocumentHeading } from './DocumentHeading';
import { DocumentLinkBanner } from './DocumentLinkBanner';
import { DocumentPaper } from './DocumentPaper';
import { DocumentNotices } from './DocumentNotices';

const TABS = ['paper', 'details'];
const EMPTY_HISTORY = { documents: [], events: [], photos: [] };

export function IssuedDocument({ document }) {
  const { t } = useTranslation('document');
  const { id, number, photosComplete } = document;
  const [tab, setTab] = useState('paper');
  const pdfQuery = usePdfUriQuery(
    number ? { id, number, photosComplete } : skipToken,
  );
  const { data: history = EMPTY_HISTORY } = useCaseHistoryQuery(
    document.propertyId,
  );
  const photos = listDocumentPhotos(document, history);

  return (
    <Screen
      title={t(`common:documentTypes.${document.type}`)}
      footer={
        isInEffect(document) && (
          <DocumentActions
            document={document}
            isPdfCached={Boolean(pdfQuery.data)}
          />
        )
      }
    >
      <View style={styles.heading}>
        <DocumentHeading document={document} />
        <DocumentLinkBanner
          relation="correctedBy"
          documentId={document.correctedById}
        />
        <SegmentedControl
          label={t('tabs.label')}
          options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'paper' && (
          <DocumentNotices
            document={document}
            photos={photos}
            onShowDetails={() => setTab('details')}
          />
        )}
      </View>
      {tab === 'paper' && (
        <DocumentPaper document={document} pdfQuery={pdfQuery} />
      )}
      {tab === 'details' && (
        <DocumentDetails
          document={document}
          photos={photos}
          signedPaperPhotos={listSignedPaperPhotos(document, history)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
