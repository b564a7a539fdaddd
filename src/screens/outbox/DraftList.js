import { useTranslation } from 'react-i18next';
import { List } from '../../components';
import { useDrafts } from '../../hooks/useDrafts';
import { DraftCard } from './DraftCard';

export function DraftList(listProps) {
  const { t } = useTranslation('outbox');
  return (
    <List
      items={useDrafts()}
      renderItem={draft => <DraftCard draft={draft} />}
      empty={{
        icon: 'create-outline',
        title: t('drafts.emptyTitle'),
        message: t('drafts.emptyMessage'),
      }}
      {...listProps}
    />
  );
}
