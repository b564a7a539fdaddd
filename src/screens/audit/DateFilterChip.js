import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Chip, DateField, Sheet } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

function DateRangeForm({ from, to, onApply }) {
  const { t } = useTranslation('audit');
  const form = useForm({
    defaultValues: { from: from ?? null, to: to ?? null },
  });

  return (
    <FormProvider {...form}>
      <DateField isNested name="from" label={t('filters.from')} />
      <DateField
        isNested
        name="to"
        label={t('filters.to')}
        validate={(date, values) =>
          date && values.from && date < values.from
            ? t('filters.toBeforeFrom')
            : undefined
        }
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('common:actions.clear')}
          onPress={() => onApply({})}
        />
        <Button
          label={t('filters.apply')}
          onPress={form.handleSubmit(onApply)}
        />
      </ButtonRow>
    </FormProvider>
  );
}

/** `from` and `to` are `YYYY-MM-DD` dates. Either may be undefined. */
export function DateFilterChip({ from, to, onChange }) {
  const { t } = useTranslation('audit');
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel() {
    if (from && to) {
      return `${formatDate(from)} – ${formatDate(to)}`;
    }
    if (from || to) {
      const key = from ? 'filters.since' : 'filters.until';
      return t(key, { date: formatDate(from ?? to) });
    }
    return t('filters.allDates');
  }

  function closeSheet(range) {
    setIsOpen(false);
    if (range) {
      onChange({ from: range.from ?? undefined, to: range.to ?? undefined });
    }
  }

  return (
    <>
      <Chip
        hasMenu
        label={getLabel()}
        isSelected={Boolean(from || to)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('filters.dates')} onClose={closeSheet}>
          {close => <DateRangeForm from={from} to={to} onApply={close} />}
        </Sheet>
      )}
    </>
  );
}
