import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ScrollContent } from '../../components';
import { TicketView } from '../../components/ticket/TicketView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { makeStyles, spacing } from '../../theme';

/** Shows the PDF whose URI `pdfQuery` gives, and the ticket until that has been drawn. */
export function DocumentPaper({ document, isDraft, pdfQuery }) {
  const { t } = useTranslation('document');
  const styles = useStyles();
  const { views } = useServices();
  const isOnline = useIsOnline();
  const [view, setView] = useState({});
  const uri = pdfQuery.currentData;
  const viewStatus = view.uri === uri ? view.status : undefined;
  const isPdfVisible = viewStatus === 'loaded';
  const hasFailed = viewStatus === 'failed' || pdfQuery.isError;

  function retryLoading() {
    setView({});
    pdfQuery.refetch();
  }

  return (
    <View style={styles.container}>
      {Boolean(uri) && viewStatus !== 'failed' && (
        <views.Pdf
          key={uri}
          uri={uri}
          onLoad={() => setView({ uri, status: 'loaded' })}
          onError={() => setView({ uri, status: 'failed' })}
          style={styles.pdf}
        />
      )}
      {!isPdfVisible && (
        <View style={[StyleSheet.absoluteFill, styles.ticket]}>
          <ScrollContent>
            {hasFailed && isOnline && (
              <Button
                variant="text"
                isCompact
                icon="refresh-outline"
                label={t('pdf.retry')}
                onPress={retryLoading}
              />
            )}
            <TicketView document={document} isDraft={isDraft} />
          </ScrollContent>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { flex: 1 },
  pdf: {
    flex: 1,
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
  ticket: { backgroundColor: colors.background },
}));
