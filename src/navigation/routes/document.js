import { ComplianceFormScreen } from '../../screens/compliance/ComplianceFormScreen';
import { DocumentPreviewScreen } from '../../screens/document/DocumentPreviewScreen';
import { PhotoViewerScreen } from '../../screens/photo/PhotoViewerScreen';
import { ReportFormScreen } from '../../screens/report/ReportFormScreen';
import { ReturnRequestScreen } from '../../screens/report/ReturnRequestScreen';
import { SignatureRequestScreen } from '../../screens/report/SignatureRequestScreen';
import { SignatureRequestsScreen } from '../../screens/report/SignatureRequestsScreen';
import { SignatureScreen } from '../../screens/signature/SignatureScreen';
import { LiftingFormScreen } from '../../screens/summons/LiftingFormScreen';
import { SummonsFormScreen } from '../../screens/summons/SummonsFormScreen';

export const documentRoutes = [
  { name: 'SummonsForm', component: SummonsFormScreen },
  { name: 'ReportForm', component: ReportFormScreen },
  { name: 'ComplianceForm', component: ComplianceFormScreen },
  { name: 'LiftingForm', component: LiftingFormScreen },
  { name: 'DocumentPreview', component: DocumentPreviewScreen },
  { name: 'SignatureRequests', component: SignatureRequestsScreen },
  { name: 'SignatureRequest', component: SignatureRequestScreen },
  { name: 'ReturnRequest', component: ReturnRequestScreen },
  { name: 'Signature', component: SignatureScreen },
  { name: 'PhotoViewer', component: PhotoViewerScreen },
];
