import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';

/** For a draft that was written before the officer's role changed. */
export function ForbiddenDraftBanner({ style }) {
  const { t } = useTranslation('document');

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('draft.forbiddenTitle')}
      message={t('draft.forbiddenMessage')}
      style={style}
    />
  );
}
