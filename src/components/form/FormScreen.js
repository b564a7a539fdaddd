import { useEffect, useMemo, useRef, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { FormScreenContext } from './FormScreenContext';

function measureTop(view, ancestor) {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (x, y) => resolve(y)),
  );
}

/**
 * A screen of fields, with its submit button above the keyboard. After a
 * submission that leaves errors, it scrolls to the first one.
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {string} [props.schema] The OpenAPI schema whose limits the fields apply.
 * @param {(values: object) => unknown} props.onSubmit Runs only with valid values.
 * @param {import('react').ReactNode} [props.footer] Shown above the submit button.
 */
export function FormScreen({
  form,
  schema,
  title,
  actions,
  submitLabel,
  submitIcon,
  isSubmitDisabled,
  onSubmit,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { isSubmitting, submitCount } = useFormState({ control: form.control });
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const isSubmittingRef = useRef(false);
  const [barHeight, setBarHeight] = useState(0);
  const context = useMemo(
    () => ({ schema, invalidViews: new Set() }),
    [schema],
  );

  useEffect(() => {
    if (context.invalidViews.size > 0) {
      Promise.all(
        [...context.invalidViews].map(view =>
          measureTop(view, contentRef.current),
        ),
      ).then(tops =>
        scrollRef.current?.scrollTo({ y: Math.min(...tops) - spacing.md }),
      );
    }
  }, [context, submitCount]);

  // A second tap can arrive before `isSubmitting` has rendered.
  async function submitOnce() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(onSubmit)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return (
    <FormProvider {...form}>
      <FormScreenContext value={context}>
        <Screen title={title} actions={actions}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={barHeight + spacing.md}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={contentRef} collapsable={false} style={styles.content}>
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView
            offset={{ opened: bottom }}
            onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
          >
            <BottomBar>
              {footer}
              <Button
                label={submitLabel ?? t('actions.save')}
                icon={submitIcon}
                disabled={isSubmitDisabled}
                isLoading={isSubmitting}
                onPress={submitOnce}
              />
            </BottomBar>
          </KeyboardStickyView>
        </Screen>
      </FormScreenContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
});
