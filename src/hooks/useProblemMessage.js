import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toProblem } from '../domain/appError';

/** Returns a function from an error, or a problem, to a sentence in the officer's language. */
export function useProblemMessage() {
  const { t } = useTranslation('problem');
  return useCallback(
    error => {
      const { code, status, detail } =
        error instanceof Error ? toProblem(error) : error;
      // A newer server may send a code that this version lacks.
      return t(code, {
        defaultValue: status && detail ? detail : t('unknown'),
      });
    },
    [t],
  );
}
