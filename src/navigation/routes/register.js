import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { ImportCheckScreen } from '../../screens/import/ImportCheckScreen';
import { ImportColumnsScreen } from '../../screens/import/ImportColumnsScreen';
import { ImportProgressScreen } from '../../screens/import/ImportProgressScreen';
import { RegisterImportScreen } from '../../screens/import/RegisterImportScreen';
import { UnpinnedPropertiesScreen } from '../../screens/import/UnpinnedPropertiesScreen';
import { OverdueSummonsesScreen } from '../../screens/overview/OverdueSummonsesScreen';
import { OverviewScreen } from '../../screens/overview/OverviewScreen';

export const registerRoutes = [
  { name: 'Overview', component: OverviewScreen },
  { name: 'OverdueSummonses', component: OverdueSummonsesScreen },
  { name: 'RegisterImport', component: RegisterImportScreen },
  { name: 'ImportColumns', component: ImportColumnsScreen },
  { name: 'ImportCheck', component: ImportCheckScreen },
  { name: 'ImportProgress', component: ImportProgressScreen },
  { name: 'UnpinnedProperties', component: UnpinnedPropertiesScreen },
  { name: 'AuditLog', component: AuditLogScreen },
];
