import { AssignmentsScreen } from '../../screens/officer/AssignmentsScreen';
import { OfficerDetailScreen } from '../../screens/officer/OfficerDetailScreen';
import { OfficerFormScreen } from '../../screens/officer/OfficerFormScreen';
import { OfficerPropertiesScreen } from '../../screens/officer/OfficerPropertiesScreen';
import { OfficersScreen } from '../../screens/officer/OfficersScreen';
import { FlaggedDocumentsScreen } from '../../screens/review/FlaggedDocumentsScreen';
import { RefusalDetailScreen } from '../../screens/review/RefusalDetailScreen';
import { RefusalsScreen } from '../../screens/review/RefusalsScreen';
import { ReviewFormScreen } from '../../screens/review/ReviewFormScreen';
import { ReviewQueueScreen } from '../../screens/review/ReviewQueueScreen';
import { ChecklistFormScreen } from '../../screens/settings/ChecklistFormScreen';
import { OrganisationFormScreen } from '../../screens/settings/OrganisationFormScreen';
import { ReasonFormScreen } from '../../screens/settings/ReasonFormScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SettingsSampleScreen } from '../../screens/settings/SettingsSampleScreen';
import { WordingFormScreen } from '../../screens/settings/WordingFormScreen';

export const adminRoutes = [
  { name: 'Officers', component: OfficersScreen },
  { name: 'OfficerDetail', component: OfficerDetailScreen },
  { name: 'OfficerForm', component: OfficerFormScreen },
  { name: 'OfficerProperties', component: OfficerPropertiesScreen },
  { name: 'Assignments', component: AssignmentsScreen },
  { name: 'ReviewQueue', component: ReviewQueueScreen },
  { name: 'ReviewForm', component: ReviewFormScreen },
  { name: 'Refusals', component: RefusalsScreen },
  { name: 'RefusalDetail', component: RefusalDetailScreen },
  { name: 'FlaggedDocuments', component: FlaggedDocumentsScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'OrganisationForm', component: OrganisationFormScreen },
  { name: 'ReasonForm', component: ReasonFormScreen },
  { name: 'WordingForm', component: WordingFormScreen },
  { name: 'ChecklistForm', component: ChecklistFormScreen },
  { name: 'SettingsSample', component: SettingsSampleScreen },
];
