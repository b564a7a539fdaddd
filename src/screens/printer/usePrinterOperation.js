import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import { describePrinterFailure } from './printerFailure';

/**
 * Runs one printer operation at a time. A failure opens a sheet, whose Retry runs it again.
 *
 * `runOperation({printerName, operation, keptMessage?, onChooseAnother?})` resolves to whether
 * `operation` succeeded. A call made while another runs, as by a double tap, resolves to false.
 */
export function usePrinterOperation() {
  const { t } = useTranslation('printer');
  const { permissions } = useServices();
  const sheets = useSheets();
  const { isRunning, runTask } = useExclusiveTask();

  /** Resolves to true if the officer chooses Retry. */
  async function showFailure(
    error,
    { printerName, keptMessage, onChooseAnother },
  ) {
    const { needsSettings, message, ...heading } = describePrinterFailure(
      error,
      printerName,
      t,
    );
    const choice = await sheets.showMessage({
      ...heading,
      tone: 'danger',
      message: [message, keptMessage].filter(Boolean).join(' '),
      actions: [
        needsSettings && {
          value: 'settings',
          label: t('common:actions.openSettings'),
        },
        { value: 'retry', label: t('common:actions.retry') },
        onChooseAnother && !needsSettings
          ? { value: 'chooseAnother', label: t('chooseAnother') }
          : { label: t('common:actions.close') },
      ],
    });
    if (choice === 'settings') {
      await permissions.openSettings();
    } else if (choice === 'chooseAnother') {
      onChooseAnother();
    }
    return choice === 'retry';
  }

  async function runOperation(options) {
    const outcome = await runTask(() =>
      options.operation().then(
        () => ({ isSuccess: true }),
        error => ({ isSuccess: false, error }),
      ),
    );
    if (!outcome || outcome.isSuccess) {
      return Boolean(outcome);
    }
    const shouldRetry = await showFailure(outcome.error, options);
    return shouldRetry && runOperation(options);
  }

  return { runOperation, isRunning };
}
