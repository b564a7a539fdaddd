import { useTranslation } from 'react-i18next';
import { AppText, Banner } from '../../components';

/** Who returned a signature request, and their comment. */
export function ReturnBanner({ request }) {
  const { t } = useTranslation('report');

  return (
    <Banner
      tone="warning"
      icon="arrow-undo"
      title={t('request.returnedBy', { name: request.returnedBy.fullName })}
    >
      <AppText color="warning">{request.returnComment}</AppText>
    </Banner>
  );
}
