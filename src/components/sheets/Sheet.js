import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { makeStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';

/**
 * A bottom sheet that opens when it mounts. `children(close)` renders its
 * content. `onClose(result)` runs after the closing animation, with the argument
 * of `close`, or with undefined if the user dismissed the sheet.
 */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef(null);
  // ActionSheet drops a falsy argument of hide(), so the result is kept here.
  const resultRef = useRef(undefined);

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  function close(result) {
    resultRef.current = result;
    sheetRef.current.hide();
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      defaultOverlayOpacity={0.55}
      backdropProps={{ role: 'button', 'aria-label': t('actions.dismiss') }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      onClose={() => onClose(resultRef.current)}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.content}>
          {title && (
            <AppText role="heading" variant="header">
              {title}
            </AppText>
          )}
          {children(close)}
        </View>
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    backgroundColor: colors.border,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
