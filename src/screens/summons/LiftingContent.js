import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components';
import { LockedField } from '../document/LockedField';

export function LiftingContent({ content }) {
  const { t } = useTranslation('summons');

  return (
    <RowGroup>
      <LockedField label={t('lifting.reason')} text={content.reasonText} />
    </RowGroup>
  );
}
