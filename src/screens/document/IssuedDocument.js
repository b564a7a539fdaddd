import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components';
import {
  listDocumentPhotos,
  listSignedPaperPhotos,
} from '../../domain/documentPhotos';
import { isSummons } from '../../domain/documentTypes';
import { isInEffect } from '../../domain/followUp';
import { usePdfUriQuery } from '../../store/fileQueries';
import {
  useCaseHistoryQuery,
  useSettingsRevisionQuery,
} from '../../store/localQueries';
import { makeStyles, spacing } from '../../theme';
import { FollowUpTab } from '../followUp/FollowUpTab';
import { DocumentActions } from './DocumentActions';
import { DocumentDetails } from './DocumentDetails';
import { DocumentHeading } from './DocumentHeading';
import { DocumentLinkBanner } from './DocumentLinkBanner';
import { DocumentNotices } from './DocumentNotices';
import { DocumentPaper } from './DocumentPaper';
import { DocumentTabs } from './DocumentTabs';
import { UnavailableRecordScreen } from './UnavailableRecordScreen';

const EMPTY_HISTORY = { events: [], photos: [] };

export function IssuedDocument({ document, initialTab = 'paper' }) {
  const { t } = useTranslation('document');
  const styles = useStyles();
  const { id, number, photosComplete } = document;
  const hasFollowUp = isSummons(document.type) && isInEffect(document);
  const tabs = hasFollowUp
    ? ['paper', 'followUp', 'details']
    : ['paper', 'details'];
  const [chosenTab, setTab] = useState(initialTab);
  const tab = tabs.includes(chosenTab) ? chosenTab : 'paper';
  const pdfQuery = usePdfUriQuery(
    number ? { id, number, photosComplete } : skipToken,
  );
  const historyQuery = useCaseHistoryQuery(document.propertyId);
  const settingsQuery = useSettingsRevisionQuery(
    document.snapshot.settingsRevision,
  );
  const history = historyQuery.data ?? EMPTY_HISTORY;
  const title = t(`common:documentTypes.${document.type}`);
  const photos = listDocumentPhotos(document, history);

  // The ticket needs both local reads, and Print would ignore a tap until they end.
  const loadingQuery = [historyQuery, settingsQuery].find(
    query => query.isLoading,
  );
  if (loadingQuery) {
    return <UnavailableRecordScreen title={title} query={loadingQuery} />;
  }

  return (
    <Screen
      title={title}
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
        {Boolean(document.correctedById) && (
          <DocumentLinkBanner
            member="correctedById"
            documentId={document.correctedById}
          />
        )}
      </View>
      <DocumentTabs tabs={tabs} selectedTab={tab} onSelect={setTab} />
      {tab === 'paper' && (
        <>
          <DocumentNotices
            document={document}
            photos={photos}
            onShowDetails={() => setTab('details')}
          />
          <DocumentPaper document={document} pdfQuery={pdfQuery} />
        </>
      )}
      {tab === 'followUp' && <FollowUpTab summons={document} />}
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

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
  },
}));
