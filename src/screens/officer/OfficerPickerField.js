import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FieldCard,
  OptionList,
  PickerButton,
  Sheet,
  useField,
} from '../../components';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useOfficersQuery } from '../../store/listQueries';
import { useOfficerText } from './useOfficerText';

/** A form field whose value is an array of officer IDs. */
export function OfficerPickerField({ name }) {
  const { t } = useTranslation('officer');
  const getProblemMessage = useProblemMessage();
  const { createOption } = useOfficerText();
  const { value, onChange, error } = useField({ name });
  const query = useOfficersQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectedIds = value ?? [];
  const isSelected = officer => selectedIds.includes(officer.id);
  const officers = (query.data ?? []).filter(
    officer => officer.active || isSelected(officer),
  );
  const summary = query.data
    ? officers
        .filter(isSelected)
        .map(officer => officer.fullName)
        .join(', ')
    : t('picker.officerCount', { count: selectedIds.length });

  function toggleOfficer(officerId) {
    onChange(
      selectedIds.includes(officerId)
        ? selectedIds.filter(id => id !== officerId)
        : [...selectedIds, officerId],
    );
  }

  return (
    <FieldCard
      icon="people-outline"
      label={t('picker.label')}
      error={error}
      hint={query.error && getProblemMessage(query.error)}
    >
      <PickerButton
        label={t('picker.label')}
        text={selectedIds.length > 0 ? summary : undefined}
        placeholder={t('picker.nobody')}
        onPress={query.data ? () => setIsSheetOpen(true) : query.refetch}
      />
      {isSheetOpen && (
        <Sheet
          title={t('picker.label')}
          hasDoneButton
          onClose={() => setIsSheetOpen(false)}
        >
          {() => (
            <OptionList
              role="checkbox"
              label={t('picker.label')}
              options={officers.map(createOption)}
              isChecked={id => selectedIds.includes(id)}
              onPress={toggleOfficer}
            />
          )}
        </Sheet>
      )}
    </FieldCard>
  );
}
