import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  DOCUMENT_TYPE_ICONS,
  IconButton,
  ListRow,
  showToast,
  useSheets,
} from '../../components';
import { useActions } from '../../hooks/useActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useWorkspace';
import { joinDetails } from '../../i18n/joinDetails';
import { usePropertyQuery } from '../../store/localQueries';
import { spacing } from '../../theme';
import { CASE_DRAFT_ICONS } from '../caseHistory/caseAppearances';
import { joinLines } from './joinLines';
import { useFailureSheet } from './useFailureSheet';
import { useOpenDraft } from './useOpenDraft';

export function DraftCard({ draft }) {
  const { t } = useTranslation('outbox');
  const { formatRelativeDateTime } = useFormatters();
  const { clock } = useWorkspace();
  const { deleteDraft } = useActions();
  const sheets = useSheets();
  const reportFailure = useFailureSheet();
  const openDraft = useOpenDraft();
  // The draft of a site has no property yet.
  const { currentData: property } = usePropertyQuery(draft.propertyId, {
    skip: draft.type === 'site',
  });
  const typeName = t([
    `common:documentTypes.${draft.type}`,
    `case:draftTypes.${draft.type}`,
  ]);

  async function confirmDeletion() {
    const isConfirmed = await sheets.confirm({
      icon: 'trash-outline',
      title: t('drafts.deleteTitle'),
      message: t('drafts.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDraft(draft.id).then(
        () => showToast(t('drafts.deleted')),
        reportFailure,
      );
    }
  }

  const details = [
    t('drafts.edited', {
      time: formatRelativeDateTime(draft.updatedAt, clock.now()),
    }),
    draft.photos.length > 0 && t('photoCount', { count: draft.photos.length }),
  ];
  return (
    <Card style={styles.card}>
      <ListRow
        icon={DOCUMENT_TYPE_ICONS[draft.type] ?? CASE_DRAFT_ICONS[draft.type]}
        title={typeName}
        subtitle={joinLines(
          property?.address ?? draft.values.address,
          joinDetails(...details),
        )}
        hasChevron={false}
        onPress={() => openDraft(draft)}
        style={styles.row}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('drafts.delete', { typeName })}
        onPress={confirmDeletion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  row: { flex: 1 },
});
