import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { isInEffect } from '../../domain/followUp';

const APPEARANCES = {
  pending: { tone: 'primary', icon: 'hourglass' },
  returned: { tone: 'warning', icon: 'arrow-undo' },
  signed: { tone: 'success', icon: 'checkmark-circle' },
  refused: { tone: 'danger', icon: 'alert-circle' },
};

export function RequestStatusPill({ request }) {
  const { t } = useTranslation('report');
  const status = isInEffect(request) ? request.status : 'refused';

  return (
    <Pill label={t(`requests.statuses.${status}`)} {...APPEARANCES[status]} />
  );
}
