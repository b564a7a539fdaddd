import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BottomBar,
  Button,
  ButtonRow,
  FieldError,
} from '../../components';
import { FullScreenHeader } from '../../components/FullScreenHeader';
import { FullScreenModal } from '../../components/FullScreenModal';
import constraints from '../../domain/constraints.gen.json';
import { findViolation } from '../../domain/validation';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useServices } from '../../hooks/useServices';
import { makeStyles, radius, spacing } from '../../theme';

/**
 * A full-screen signature pad, where no scroll view competes for the strokes. It closes once
 * `onSign(signatureUrl)` resolves, and keeps the strokes if that rejects.
 */
export function SignaturePadModal({ title, onSign, onClose }) {
  const { t } = useTranslation('signature');
  const styles = useStyles();
  const { views } = useServices();
  const getProblemMessage = useProblemMessage();
  const { isRunning, runTask } = useExclusiveTask();
  const padRef = useRef(null);
  const [hasStrokes, setHasStrokes] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function clearPad() {
    padRef.current.clear();
    setHasStrokes(false);
    setErrorMessage(null);
  }

  async function submitSignature() {
    try {
      const signatureUrl = await padRef.current.readSignature();
      if (
        findViolation(signatureUrl, constraints.SignatureInput.signatureUrl)
      ) {
        setErrorMessage(t('pad.invalid'));
        return;
      }
      await onSign(signatureUrl);
      onClose();
    } catch (error) {
      setErrorMessage(getProblemMessage(error));
    }
  }

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <FullScreenHeader title={title} onClose={onClose} style={styles.header} />
      <View style={styles.body}>
        <AppText color="textSecondary" align="center">
          {t('pad.instruction')}
        </AppText>
        <View style={styles.paper}>
          <views.SignaturePad
            ref={padRef}
            onChange={setHasStrokes}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.baseline} />
        </View>
        {Boolean(errorMessage) && <FieldError message={errorMessage} />}
      </View>
      <BottomBar>
        <ButtonRow>
          <Button
            variant="outline"
            label={t('common:actions.clear')}
            disabled={!hasStrokes}
            onPress={clearPad}
          />
          <Button
            label={t('common:actions.done')}
            disabled={!hasStrokes}
            isLoading={isRunning}
            onPress={() => runTask(submitSignature)}
          />
        </ButtonRow>
      </BottomBar>
    </FullScreenModal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.background,
  },
  paper: {
    flexShrink: 1,
    height: 280,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
  baseline: {
    position: 'absolute',
    right: spacing.xl,
    bottom: '25%',
    left: spacing.xl,
    height: 1,
    backgroundColor: colors.textSecondary,
    pointerEvents: 'none',
  },
}));
