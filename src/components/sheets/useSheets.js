import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { ListRow } from '../ListRow';
import { OptionList } from '../OptionList';
import { MessageContent } from './MessageContent';
import { OpenSheetContext } from './SheetProvider';

function createSheets(openSheet, t, getProblemMessage) {
  /** Resolves to the `value` of the pressed action, or undefined if dismissed. */
  function showMessage(props) {
    return openSheet(undefined, close => (
      <MessageContent {...props} onSelect={close} />
    ));
  }

  /** Resolves to true if the user confirms. */
  async function confirm({
    icon = 'help-circle-outline',
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive = false,
    ...props
  }) {
    const tone = isDestructive ? 'danger' : 'primary';
    const actions = [
      { value: true, label: confirmLabel, tone },
      { label: cancelLabel },
    ];
    return (await showMessage({ icon, tone, actions, ...props })) === true;
  }

  /**
   * Says what failed: the text of `error`, then `message`, which says what was
   * kept. Resolves to true if `canRetry` is set and the user chooses Retry.
   */
  async function showFailure({
    icon = 'alert-circle-outline',
    title,
    error,
    message,
    canRetry = false,
  }) {
    const result = await showMessage({
      icon,
      tone: 'danger',
      title,
      message: [error && getProblemMessage(error), message]
        .filter(Boolean)
        .join(' '),
      actions: [
        canRetry && { value: true, label: t('actions.retry') },
        { label: t('actions.close') },
      ],
    });
    return result === true;
  }

  /** Runs the `onPress` of the chosen `{icon, label, description, tone, onPress}`. */
  async function showMenu({ title, items }) {
    const chosenItem = await openSheet(title, close => (
      <View>
        {items.filter(Boolean).map(item => (
          <ListRow
            key={item.label}
            icon={item.icon}
            tone={item.tone}
            title={item.label}
            subtitle={item.description}
            hasChevron={false}
            onPress={() => close(item)}
          />
        ))}
      </View>
    ));
    await chosenItem?.onPress();
  }

  /** Resolves to the `value` of the chosen `{value, label, description}`, or undefined. */
  function choose({ title, options, value }) {
    return openSheet(title, close => (
      <OptionList
        role="radio"
        label={title}
        options={options}
        isChecked={optionValue => optionValue === value}
        onPress={close}
      />
    ));
  }

  return { showMessage, confirm, showFailure, showMenu, choose };
}

/** Returns functions that open a sheet and resolve once it has closed. */
export function useSheets() {
  const { t } = useTranslation();
  const getProblemMessage = useProblemMessage();
  const openSheet = useContext(OpenSheetContext);
  return useMemo(
    () => createSheets(openSheet, t, getProblemMessage),
    [openSheet, t, getProblemMessage],
  );
}
