import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import {
  useImportQuery,
  useStartImportMutation,
} from '../../store/importQueries';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';

const POLLING_INTERVAL_MS = 700;

export function ImportProgressScreen({ route }) {
  const { importId } = route.params;
  const { t } = useTranslation('import');
  const { syncNow } = useSyncStatus();
  const [isRunning, setIsRunning] = useState(true);
  const query = useImportQuery(importId, {
    pollingInterval: isRunning ? POLLING_INTERVAL_MS : 0,
  });
  const [startImport, restart] = useStartImportMutation();
  const { data, error } = query;
  const state = data?.state ?? 'running';

  useEffect(() => {
    setIsRunning(state === 'running');
    if (state === 'done') {
      syncNow();
    }
  }, [state, syncNow]);

  if (state === 'done') {
    return (
      <ImportResult
        importId={importId}
        mapping={data.mapping}
        report={data.report}
      />
    );
  }
  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>
        {() => (
          <ScrollContent>
            {state === 'failed' ? (
              <ErrorState
                title={t('progress.failed')}
                error={restart.error ?? data.problem}
                onRetry={() =>
                  startImport({ id: importId, mapping: data.mapping })
                }
              />
            ) : (
              <ImportProgress
                progress={data.progress}
                isDisconnected={Boolean(error)}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
