import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { BottomBar, Button, ButtonRow } from '../../components';
import { useColors } from '../../theme';

// A plain `en` would give the month first and a 12-hour clock, unlike the rest of the app.
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

/** The library's component reopens its dialog whenever a callback prop changes. */
function AndroidDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
  confirmLabel,
  cancelLabel,
}) {
  const confirmDate = useEffectEvent((_event, date) => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (event, date) => confirmDate(event, date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** iOS has no dialog. The app's Sheet is not used, because its drag gesture would take the wheels'. */
function IosSheet({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  isDark,
  onConfirm,
  onCancel,
  confirmLabel,
  cancelLabel,
}) {
  const colors = useColors();
  const [date, setDate] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        onPress={onCancel}
        style={styles.backdrop}
      />
      <View style={[styles.wheels, { backgroundColor: colors.card }]}>
        <DateTimePicker
          display="spinner"
          mode={mode}
          value={date}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={LOCALES[language]}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, newDate) => setDate(newDate)}
        />
      </View>
      <BottomBar>
        <ButtonRow>
          <Button variant="outline" label={cancelLabel} onPress={onCancel} />
          <Button label={confirmLabel} onPress={() => onConfirm(date)} />
        </ButtonRow>
      </BottomBar>
    </Modal>
  );
}

/** Open for as long as it is mounted. */
export function DatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <IosSheet {...props} />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  wheels: { alignItems: 'center' },
});
