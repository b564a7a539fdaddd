import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { makeStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

/**
 * A bottom sheet that opens when it mounts. `children(close)` renders its
 * content. `onClose(result)` runs after the closing animation, with the argument
 * of `close`, or with undefined if the user dismissed the sheet. The title, and
 * the button of `hasDoneButton`, stay in view while the content scrolls.
 */
export function Sheet({ title, hasDoneButton = false, onClose, children }) {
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
      {title && (
        <View style={styles.heading}>
          <AppText role="heading" variant="header" style={styles.title}>
            {title}
          </AppText>
          {hasDoneButton && (
            <Button
              isCompact
              label={t('actions.done')}
              onPress={() => close()}
              style={styles.doneButton}
            />
          )}
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.content}>{children(close)}</View>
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  doneButton: { minWidth: 96 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
