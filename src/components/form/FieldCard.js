import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { makeStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { FieldError } from './FieldError';
import { FormScreenContext } from './FormScreenContext';

/**
 * The card of one field: its label, its input (`children`), and its hint or error.
 * @param {object} props
 * @param {string} [props.note] Short text at the end of the label's line.
 * @param {boolean} [props.isNested] Drops the card, for a field inside another card.
 * @param {boolean} [props.isLabelHidden] Leaves the label to the input's accessible name.
 */
export function FieldCard({
  label,
  icon,
  note,
  hint,
  error,
  isRequired = false,
  isNested = false,
  isLabelHidden = false,
  style,
  children,
}) {
  const styles = useStyles();
  const { invalidViews } = useContext(FormScreenContext);
  const viewRef = useRef(null);
  const Container = isNested ? View : Card;

  useEffect(() => {
    if (!error) {
      return undefined;
    }
    const view = viewRef.current;
    invalidViews.add(view);
    return () => invalidViews.delete(view);
  }, [error, invalidViews]);

  return (
    <Container
      ref={viewRef}
      collapsable={false}
      style={[styles.field, error && styles.invalid, style]}
    >
      {!isLabelHidden && (
        <View style={styles.heading}>
          {icon && <IconCircle icon={icon} size={30} />}
          <AppText
            variant={isNested ? 'secondaryStrong' : 'bodyStrong'}
            style={styles.label}
          >
            {label}
            {isRequired && (
              <AppText variant="secondaryStrong" color="danger">
                {'\u00A0*'}
              </AppText>
            )}
          </AppText>
          {Boolean(note) && (
            <AppText variant="secondary" align="right" style={styles.note}>
              {note}
            </AppText>
          )}
        </View>
      )}
      {children}
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </Container>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  invalid: { borderColor: colors.danger },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1 },
}));
