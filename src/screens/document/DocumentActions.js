import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components';
import { getFormRoute, getIssuePermission } from '../../domain/documentTypes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermission } from '../../hooks/usePermission';
import { spacing } from '../../theme';
import { usePrintDocument } from '../printer/usePrintDocument';

import { useShareDocument } from './useShareDocument';

/** The bottom bar of an issued document. */
export function DocumentActions({ document, isPdfCached }) {
  const { t } = useTranslation('document');
  const isOnline = useIsOnline();
  const hasLargeText = useWindowDimensions().fontScale > 1.15;
  const { sharePdf, shareLink } = useShareDocument(document);
  const navigation = useNavigation();
  const canCorrect =
    usePermission(getIssuePermission(document.type)) && !document.correctedById;
  const { printDocument, isPrinting } = usePrintDocument(document);
  const canDownload = isOnline && Boolean(document.number);

  function openCorrection() {
    navigation.push(getFormRoute(document.type), {
      propertyId: document.propertyId,
      correctedDocumentId: document.id,
    });
  }

  return (
    <>
      <View style={[styles.secondaryActions, hasLargeText && styles.wrapped]}>
        <Button
          variant="text"
          isCompact
          icon="document-outline"
          label={t('share.pdf')}
          disabled={!canDownload && !isPdfCached}
          isLoading={sharePdf.isRunning}
          onPress={sharePdf.run}
          style={styles.secondaryAction}
        />
        <Button
          variant="text"
          isCompact
          icon="link-outline"
          label={t('share.link')}
          disabled={!canDownload}
          isLoading={shareLink.isRunning}
          onPress={shareLink.run}
          style={styles.secondaryAction}
        />
        {canCorrect && (
          <Button
            variant="text"
            isCompact
            icon="create-outline"
            label={t('createCorrection')}
            onPress={openCorrection}
            style={styles.secondaryAction}
          />
        )}
      </View>
      <Button
        icon="print-outline"
        label={t('print')}
        isLoading={isPrinting}
        onPress={() => printDocument()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',

    justifyContent: 'space-around',
    marginVertical: -spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
  secondaryAction: { flexShrink: 1 },
});
