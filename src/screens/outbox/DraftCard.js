import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  DOCUMENT_TYPE_ICONS,
  IconButton,
  ListRow,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useWorkspace';
import { joinDetails } from '../../i18n/joinDetails';
import { usePropertyQuery } from '../../store/localQueries';
import { spacing } from '../../theme';
import { CASE_DRAFT_ICONS } from '../caseHistory/caseAppearances';
import { useDeleteDraft } from '../draft/useDeleteDraft';
import { useDraftTypeName } from '../draft/useDraftTypeName';
import { joinLines } from './joinLines';
import { useOpenDraft } from './useOpenDraft';

export function DraftCard({ draft }) {
  const { t } = useTranslation('outbox');
  const { formatRelativeDateTime } = useFormatters();
  const { clock } = useWorkspace();
  const deleteDraft = useDeleteDraft();
  const openDraft = useOpenDraft();
  // The draft of a site has no property yet.
  const { currentData: property } = usePropertyQuery(draft.propertyId, {
    skip: draft.type === 'site',
  });
  const typeName = useDraftTypeName(draft.type);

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
        onPress={() => deleteDraft(draft.id)}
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
