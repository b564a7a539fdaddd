import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { useOfficersQuery } from '../../store/listQueries';
import {
  useChangeAssignmentsMutation,
  useTransferAssignmentsMutation,
} from '../../store/officerQueries';
import { useOfficerText } from './useOfficerText';
import { useOnlineEdit } from './useOnlineEdit';

/** Returns the actions that change assignments. Each asks for what it lacks and reports its result. */
export function useAssignmentActions() {
  const { t } = useTranslation('officer');
  const sheets = useSheets();
  const reportEdit = useOnlineEdit();
  const { createOption } = useOfficerText();
  const { data: officers = [], error } = useOfficersQuery();
  const [changeAssignments] = useChangeAssignmentsMutation();
  const [transferAssignments] = useTransferAssignmentsMutation();

  /** Resolves to the ID of one of the officers for whom `isEligible` is true, or undefined. */
  async function chooseOfficer(title, isEligible) {
    const options = officers.filter(isEligible).map(createOption);
    if (options.length > 0) {
      return sheets.choose({ title, options });
    }
    await (error
      ? sheets.showFailure({ title: t('common:loadFailed'), error })
      : sheets.showMessage({
          icon: 'people-outline',
          title: t('assignments.noOfficerTitle'),
          message: t('assignments.noOfficerMessage'),
          actions: [{ label: t('common:actions.close') }],
        }));
    return undefined;
  }

  function submitChange(change) {
    return reportEdit(changeAssignments(change), ({ changedCount }) =>
      t(`assignments.${change.action}Done`, { count: changedCount }),
    );
  }

  async function changeZone(action, { name: zone, officerIds }) {
    const officerId = await chooseOfficer(
      t(`assignments.${action}Title`, { zone }),
      officer =>
        action === 'assign' ? officer.active : officerIds.includes(officer.id),
    );
    if (officerId) {
      await submitChange({ action, officerId, zone });
    }
  }

  async function transferFrom(fromOfficerId) {
    const toOfficerId = await chooseOfficer(
      t('transfer.chooseRecipient'),
      officer => officer.active && officer.id !== fromOfficerId,
    );
    if (!toOfficerId) {
      return;
    }
    const getName = id => officers.find(officer => officer.id === id).fullName;
    const isConfirmed = await sheets.confirm({
      icon: 'swap-horizontal-outline',
      title: t('transfer.title'),
      message: t('transfer.message', {
        fromName: getName(fromOfficerId),
        toName: getName(toOfficerId),
      }),
      confirmLabel: t('transfer.confirm'),
    });
    if (isConfirmed) {
      await reportEdit(
        transferAssignments({ fromOfficerId, toOfficerId }),
        ({ changedCount }) => t('transfer.done', { count: changedCount }),
      );
    }
  }

  async function chooseAndTransfer() {
    const fromOfficerId = await chooseOfficer(
      t('transfer.chooseSource'),
      officer => officer.assignedPropertyCount > 0,
    );
    if (fromOfficerId) {
      await transferFrom(fromOfficerId);
    }
  }

  return {
    changeZone,
    transferFrom,
    chooseAndTransfer,
    unassignProperty: (officerId, propertyId) =>
      submitChange({
        action: 'unassign',
        officerId,
        propertyIds: [propertyId],
      }),
  };
}
