import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { useActions } from '../../hooks/useActions';
import { useFailureSheet } from './useFailureSheet';
import { useOpenDraft } from './useOpenDraft';

const RESOLUTION_ICONS = {
  copy: 'copy-outline',
  declareLost: 'image-outline',
  abandon: 'archive-outline',
};

/** Returns the way in which a failed item can be ended. */
function getResolution({ entity, record, documentNumber }) {
  if (entity === 'photo') {
    return documentNumber && !record.signedPaper ? 'declareLost' : 'abandon';
  }
  // A report that signs a request was not written in a draft of this officer's.
  const hasDraft =
    entity === 'signatureRequest' ||
    (entity === 'document' && !record.signatureRequestId);
  return hasDraft ? 'copy' : 'abandon';
}

export function useEntryActions({ state, item, items }) {
  const { t } = useTranslation('outbox');
  const actions = useActions();
  const sheets = useSheets();
  const openDraft = useOpenDraft();
  const reportFailure = useFailureSheet();
  const resolution = getResolution(item);
  const affectedItems = items.filter(candidate => candidate.state === state);

  const resolvers = {
    copy: async ({ id }) => {
      const draft = await actions.copyToDraft(id);
      if (draft) {
        openDraft(draft);
      }
    },
    declareLost: ({ id, record }) =>
      actions.recordPhotoLoss({
        propertyId: record.propertyId,
        documentId: record.ownerId,
        photoId: id,
      }),
    abandon: ({ id }) => actions.abandonItem(id),
  };

  async function resolve() {
    const resolvedItems = affectedItems.filter(
      candidate => getResolution(candidate) === resolution,
    );
    const count = resolvedItems.length;
    const isConfirmed = await sheets.confirm({
      icon: RESOLUTION_ICONS[resolution],
      title: t(`resolutions.${resolution}.title`, { count }),
      message: t(`resolutions.${resolution}.message`, { count }),
      confirmLabel: t(`resolutions.${resolution}.label`),
      isDestructive: resolution !== 'copy',
    });
    if (isConfirmed) {
      await Promise.all(resolvedItems.map(resolvers[resolution])).catch(
        reportFailure,
      );
    }
  }

  function retry() {
    return Promise.all(
      affectedItems.map(({ id }) => actions.retryItem(id)),
    ).catch(reportFailure);
  }

  return { retry, resolution, resolve };
}
