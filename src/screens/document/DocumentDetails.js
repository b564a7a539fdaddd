import { useTranslation } from 'react-i18next';
import { AppText, Card, Pill, ScrollContent } from '../../components';
import { isInEffect } from '../../domain/followUp';
import { listSourceLinks } from '../../domain/sourceLinks';
import { ComplianceContent } from '../compliance/ComplianceContent';
import { ReportContent } from '../report/ReportContent';
import { ReviewSection } from '../review/ReviewSection';
import { SignatureImage } from '../signature/SignatureImage';
import { LiftingContent } from '../summons/LiftingContent';
import { SummonsContent } from '../summons/SummonsContent';
import { DocumentLinkBanner } from './DocumentLinkBanner';
import { DocumentPhotosCard } from './DocumentPhotosCard';
import { IssuanceCard } from './IssuanceCard';
import { ShareLinksCard } from './ShareLinksCard';
import { SignedPaperCard } from './SignedPaperCard';

const CONTENT_COMPONENTS = {
  warning: SummonsContent,
  notice: SummonsContent,
  stoppage: SummonsContent,
  report: ReportContent,
  compliance: ComplianceContent,
  lifting: LiftingContent,
};

/** An issued document's locked fields, then what has been appended to it. */
export function DocumentDetails({ document, photos, signedPaperPhotos }) {
  const { t } = useTranslation('document');
  const Content = CONTENT_COMPONENTS[document.type];

  return (
    <ScrollContent>
      <ReviewSection document={document} />
      {listSourceLinks(document).map(link => (
        <DocumentLinkBanner key={link.member} {...link} />
      ))}
      <Card
        title={t('details.content')}
        accessory={<Pill icon="lock-closed" label={t('details.locked')} />}
      >
        <AppText variant="secondary">{t('details.lockedMessage')}</AppText>
        <Content content={document} />
      </Card>
      {photos.length > 0 && (
        <DocumentPhotosCard document={document} photos={photos} />
      )}
      {isInEffect(document) && (
        <SignedPaperCard document={document} photos={signedPaperPhotos} />
      )}
      {Boolean(document.signatureUrl) && (
        <Card title={t('signature:title')}>
          <SignatureImage signatureUrl={document.signatureUrl} />
        </Card>
      )}
      <IssuanceCard document={document} />
      {Boolean(document.number) && <ShareLinksCard documentId={document.id} />}
    </ScrollContent>
  );
}
