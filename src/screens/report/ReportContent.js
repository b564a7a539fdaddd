import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { getDisplayNumber } from '../../domain/documentTypes';
import { useFormatters } from '../../hooks/useFormatters';
import { useDocumentQuery } from '../../store/localQueries';
import { LockedField } from '../document/LockedField';

function LinkedSummonsRow({ documentId }) {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { data: summons } = useDocumentQuery(documentId);

  return (
    <ListRow
      icon="megaphone-outline"
      title={summons ? getDisplayNumber(summons) : t('summons')}
      subtitle={summons && t(`common:documentTypes.${summons.type}`)}
      onPress={() => navigation.push('DocumentPreview', { documentId })}
    />
  );
}

/** The fields of an official report or of a signature request. */
export function ReportContent({ content }) {
  const { t } = useTranslation('report');
  const { formatDateTime } = useFormatters();

  return (
    <RowGroup>
      <LockedField
        label={t('occurredAt')}
        text={formatDateTime(content.occurredAt)}
      />
      <LockedField label={t('attendees')} text={content.attendees} />
      <LockedField label={t('findings')} text={content.findings} />
      {content.summonsIds?.length > 0 && (
        <LockedField label={t('summonses')}>
          {content.summonsIds.map(id => (
            <LinkedSummonsRow key={id} documentId={id} />
          ))}
        </LockedField>
      )}
    </RowGroup>
  );
}
