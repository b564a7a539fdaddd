import moment from 'moment-timezone';
import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const DIALOG_STYLE = { border: 0, borderRadius: 16 };
const FORM_STYLE = { display: 'grid', gap: 12, minWidth: 200 };
const CONTROL_STYLE = { padding: 10, fontSize: 16 };

/** A dialog with the browser's own input, whose test ID is `date-picker`. */
export function FakeDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onConfirm,
  onCancel,
  confirmLabel,
  cancelLabel,
}) {
  const dialogRef = useRef(null);
  const colorScheme = isDark ? 'dark' : 'light';
  const formatDate = (date, format = FORMATS.date) =>
    date && moment(date).format(format);
  const limits = mode === 'date' && {
    min: formatDate(minimumDate),
    max: formatDate(maximumDate),
  };

  useEffect(() => {
    dialogRef.current.showModal();
  }, []);

  function confirmValue(event) {
    event.preventDefault();
    const parts = {
      date: formatDate(value),
      time: formatDate(value, FORMATS.time),
      [mode]: event.target.elements.picker.value,
    };
    onConfirm(new Date(`${parts.date}T${parts.time}`));
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      onClose={onCancel}
      style={{ ...DIALOG_STYLE, colorScheme }}
    >
      <form onSubmit={confirmValue} style={FORM_STYLE}>
        <input
          required
          name="picker"
          data-testid="date-picker"
          aria-label={mode}
          type={mode}
          defaultValue={formatDate(value, FORMATS[mode])}
          style={CONTROL_STYLE}
          {...limits}
        />
        <button style={CONTROL_STYLE}>{confirmLabel}</button>
        <button type="button" onClick={onCancel} style={CONTROL_STYLE}>
          {cancelLabel}
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
