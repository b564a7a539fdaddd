import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Returns the phrases that describe an officer or a device on several screens. */
export function useOfficerText() {
  const { t } = useTranslation('officer');
  const { formatRelativeDateTime } = useFormatters();
  const { clock } = useWorkspace();

  const formatRoleAndBadge = officer =>
    `${t(`common:roles.${officer.role}`)} · ${officer.badgeNo}`;

  return {
    formatRoleAndBadge,
    formatLastSync: ({ lastSyncAt }) =>
      lastSyncAt
        ? t('lastSync', {
            time: formatRelativeDateTime(lastSyncAt, clock.now()),
          })
        : t('neverSynced'),
    createOption: officer => ({
      value: officer.id,
      label: officer.fullName,
      description: formatRoleAndBadge(officer),
    }),
  };
}
