import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { getFormRoute } from '../../domain/documentTypes';
import { canCorrectDocument } from '../../domain/followUpActions';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme';
import { usePrintDocument } from '../printer/usePrintDocument';
import { useShareDocument } from './useShareDocument';

/** The bottom bar of an issued document. */
export function DocumentActions({ document, isPdfCached }) {
  const { t } = useTranslation('document');
  const isOnline = useIsOnline();
  const secondaryStyle = useIsNarrow() ? styles.stackedAction : styles.action;
  const { sharePdf, shareLink } = useShareDocument(document);
  const navigation = useNavigation();
  const canCorrect = canCorrectDocument(document, useProfile().permissions);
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
      <View style={styles.secondaryActions}>
        <Button
          variant="text"
          isCompact
          icon="document-outline"
          label={t('share.pdf')}
          disabled={!canDownload && !isPdfCached}
          isLoading={sharePdf.isRunning}
          onPress={sharePdf.run}
          style={secondaryStyle}
        />
        <Button
          variant="text"
          isCompact
          icon="link-outline"
          label={t('share.link')}
          disabled={!canDownload}
          isLoading={shareLink.isRunning}
          onPress={shareLink.run}
          style={secondaryStyle}
        />
        {canCorrect && (
          <Button
            variant="text"
            isCompact
            icon="create-outline"
            label={t('createCorrection')}
            onPress={openCorrection}
            style={secondaryStyle}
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
  action: { flexShrink: 1 },
  stackedAction: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: 0,
    paddingHorizontal: 0,
  },
});
