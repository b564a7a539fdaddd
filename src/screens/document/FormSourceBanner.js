import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { isSummons } from '../../domain/documentTypes';
import { getEndingStatus } from '../../domain/followUp';
import { useDocumentLink } from './useDocumentLink';

/**
 * Names the document that a form follows from, and warns if that has ended since the draft was
 * started. It does not open that document, whose actions would open a second form for the same draft.
 */
export function FormSourceBanner({ link }) {
  const { t } = useTranslation('document');
  const { document, bannerProps } = useDocumentLink(link);
  const endingStatus = document && getEndingStatus(document);

  if (endingStatus) {
    return (
      <Banner
        {...bannerProps}
        tone="warning"
        message={t(`relations.ended.${endingStatus}`)}
      />
    );
  }
  const restartsDeadline =
    link.member === 'correctedDocumentId' && isSummons(document?.type);
  return (
    <Banner
      {...bannerProps}
      message={restartsDeadline && t('relations.newDeadline')}
    />
  );
}
