import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ListRow,
  RowGroup,
  showToast,
  useSheets,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermission';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useWorkspace } from '../../hooks/useWorkspace';
import { joinDetails } from '../../i18n/joinDetails';
import {
  useRevokeShareMutation,
  useSharesQuery,
} from '../../store/shareQueries';

function getShareStatus({ revokedAt, expiresAt }, now) {
  if (revokedAt) {
    return 'revoked';
  }
  return Date.parse(expiresAt) < now ? 'expired' : 'active';
}

function ShareLinkRow({ share }) {
  const { t } = useTranslation('document');
  const { formatDate, formatDateTime } = useFormatters();
  const sheets = useSheets();
  const { clock, officerId } = useWorkspace();
  const isSupervisor = usePermission('supervise');
  const [revokeShare, { isLoading }] = useRevokeShareMutation();
  const status = getShareStatus(share, clock.now());
  const canRevoke =
    status === 'active' && (isSupervisor || share.officer.id === officerId);

  async function revokeLink() {
    const isConfirmed = await sheets.confirm({
      icon: 'unlink-outline',
      title: t('links.revokeTitle'),
      message: t('links.revokeMessage'),
      confirmLabel: t('links.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await revokeShare(share.id);
    if (error) {
      await sheets.showFailure({ title: t('links.revokeFailed'), error });
    } else {
      showToast(t('links.revokeDone'));
    }
  }

  return (
    <ListRow
      icon={status === 'active' ? 'link-outline' : 'unlink-outline'}
      tone={status === 'active' ? 'primary' : 'neutral'}
      title={t(`links.${status}`, {
        date: formatDate(share.revokedAt ?? share.expiresAt),
      })}
      subtitle={joinDetails(
        share.officer.fullName,
        formatDateTime(share.createdAt),
      )}
      accessory={
        canRevoke && (
          <Button
            variant="text"
            tone="danger"
            isCompact
            label={t('links.revoke')}
            isLoading={isLoading}
            onPress={revokeLink}
          />
        )
      }
    />
  );
}

/** The links that have been created for a document. Only the server knows them. */
export function ShareLinksCard({ documentId }) {
  const { t } = useTranslation('document');
  const getProblemMessage = useProblemMessage();
  const { data: shares, error, refetch } = useSharesQuery(documentId);

  return (
    <Card title={t('links.title')}>
      {error && (
        <>
          <AppText variant="secondary">{getProblemMessage(error)}</AppText>
          <Button
            variant="outline"
            isCompact
            label={t('common:actions.retry')}
            onPress={() => refetch()}
          />
        </>
      )}
      {!error && !shares?.length && (
        <AppText variant="secondary">
          {t(shares ? 'links.empty' : 'common:loading')}
        </AppText>
      )}
      {shares?.length > 0 && (
        <RowGroup>
          {shares.map(share => (
            <ShareLinkRow key={share.id} share={share} />
          ))}
        </RowGroup>
      )}
    </Card>
  );
}
