import { CaseEventScreen } from '../../screens/caseHistory/CaseEventScreen';
import { CaseHistoryScreen } from '../../screens/caseHistory/CaseHistoryScreen';
import { DeliveryAttemptFormScreen } from '../../screens/followUp/DeliveryAttemptFormScreen';
import { FollowUpFormScreen } from '../../screens/followUp/FollowUpFormScreen';
import { ReportedSitesScreen } from '../../screens/site/ReportedSitesScreen';
import { SiteFormScreen } from '../../screens/site/SiteFormScreen';
import { SiteMergeScreen } from '../../screens/site/SiteMergeScreen';
import { VisitFormScreen } from '../../screens/visit/VisitFormScreen';

export const caseRoutes = [
  { name: 'CaseEvent', component: CaseEventScreen },
  { name: 'CaseHistory', component: CaseHistoryScreen },
  { name: 'DeliveryAttemptForm', component: DeliveryAttemptFormScreen },
  { name: 'FollowUpForm', component: FollowUpFormScreen },
  { name: 'ReportedSites', component: ReportedSitesScreen },
  { name: 'SiteForm', component: SiteFormScreen },
  { name: 'SiteMerge', component: SiteMergeScreen },
  { name: 'VisitForm', component: VisitFormScreen },
];
