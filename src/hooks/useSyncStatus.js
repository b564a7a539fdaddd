import { useSelector } from 'react-redux';
import { useOutboxCountsQuery } from '../store/localQueries';
import { useIsOnline } from './useIsOnline';
import { useWorkspace } from './useWorkspace';

const NO_COUNTS = { unsentCount: 0, failedCount: 0 };

function getSyncState({
  isOnline,
  isUploading,
  unsentCount,
  failedCount,
  download,
}) {
  if (!isOnline) {
    return 'offline';
  }
  if (failedCount > 0) {
    return 'failed';
  }
  // A routine poll is not shown: the badge would flicker every minute.
  const isCatchingUp = !download.hasSucceeded || download.progress;
  if (isUploading || (isCatchingUp && !download.problem)) {
    return 'syncing';
  }
  return unsentCount > 0 || download.problem ? 'waiting' : 'synced';
}

export function useSyncStatus() {
  const { engine } = useWorkspace();
  const isOnline = useIsOnline();
  const { data: counts = NO_COUNTS } = useOutboxCountsQuery();
  const download = useSelector(state => state.download);
  const draftCount = useSelector(state => state.drafts.length);
  const isUploading = useSelector(state =>
    Object.values(state.outbox).some(upload => upload.isSending),
  );
  return {
    ...counts,
    state: getSyncState({ ...counts, isOnline, isUploading, download }),
    draftCount,
    lastDownloadedAt: download.completedAt,
    downloadProgress: download.progress,
    problem: download.problem,
    syncNow: engine.syncNow,
  };
}
