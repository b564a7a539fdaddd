import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FormScreen,
  NumberField,
  RadioListField,
  SelectField,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { useFormatters } from '../../hooks/useFormatters';
import { listStatusOptions } from './importFields';

const REQUIRED = { required: true };

/** Returns `mapping` with each answer in the member that its question's code names. */
function applyAnswers(mapping, questions, answers) {
  const answered = { ...mapping };
  questions.forEach(({ code, value }, index) => {
    answered[code] =
      code === 'statuses'
        ? { ...answered.statuses, [value]: answers[index] }
        : answers[index];
  });
  return answered;
}

function QuestionField({ name, question }) {
  const { t } = useTranslation('import');
  const { formatDate, formatNumber } = useFormatters();
  const { code, value, column, row, rowCount: count, readings } = question;

  if (code === 'validityMonths') {
    return (
      <NumberField
        name={name}
        icon="hourglass-outline"
        label={t('questions.validityMonths.label')}
        hint={t('questions.validityMonths.hint', { count })}
        requiredMessage={t('questions.validityMonths.required')}
        unit={t('questions.validityMonths.unit')}
        isInteger
        constraint={{
          ...constraints.ImportMapping.validityMonths,
          ...REQUIRED,
        }}
      />
    );
  }
  if (code === 'statuses') {
    return (
      <SelectField
        name={name}
        icon="shield-checkmark-outline"
        label={t(value ? 'questions.status' : 'questions.noStatus', { value })}
        hint={t('rowCount', { count })}
        options={listStatusOptions(t)}
        constraint={REQUIRED}
      />
    );
  }
  const isDate = code === 'dateOrder';
  return (
    <RadioListField
      name={name}
      icon={isDate ? 'calendar-outline' : 'resize-outline'}
      label={t(`questions.${code}`, { value })}
      hint={t('questions.location', { row, column })}
      options={readings.map(reading => ({
        value: reading.answer,
        label: isDate
          ? formatDate(reading.value)
          : formatNumber(Number(reading.value), 3),
        description: t(`questions.answers.${reading.answer}`),
      }))}
      constraint={REQUIRED}
    />
  );
}

/** No answer is preselected: the import never guesses. */
export function QuestionsForm({ questions, mapping, onSubmit }) {
  const { t } = useTranslation('import');
  const form = useForm({
    defaultValues: { answers: questions.map(() => null) },
  });

  return (
    <FormScreen
      form={form}
      title={t('questions.title')}
      submitLabel={t('common:actions.continue')}
      onSubmit={({ answers }) =>
        onSubmit(applyAnswers(mapping, questions, answers))
      }
    >
      <Banner
        icon="help-circle"
        title={t('questions.count', { count: questions.length })}
        message={t('questions.explanation')}
      />
      {questions.map((question, index) => (
        <QuestionField
          key={index}
          name={`answers.${index}`}
          question={question}
        />
      ))}
    </FormScreen>
  );
}
