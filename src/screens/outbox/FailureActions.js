import { useTranslation } from 'react-i18next';
import { Banner, Button, ButtonRow } from '../../components';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useEntryActions } from './useEntryActions';

/** Says why the server refused an entry, and offers to send it again or to end it. */
export function FailureActions({ entry }) {
  const { t } = useTranslation('outbox');
  const getProblemMessage = useProblemMessage();
  const { retry, resolution, resolve } = useEntryActions(entry);
  const { problem } = entry;
  const fieldMessages = (problem.fields ?? []).map(
    ({ field, message }) => `${field}: ${message}`,
  );
  return (
    <>
      <Banner
        tone="danger"
        message={[getProblemMessage(problem), ...fieldMessages].join('\n')}
      />
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          label={t(`resolutions.${resolution}.label`)}
          onPress={resolve}
        />
        <Button isCompact label={t('common:actions.retry')} onPress={retry} />
      </ButtonRow>
    </>
  );
}
