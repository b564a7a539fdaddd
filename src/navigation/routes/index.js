import { adminRoutes } from './admin';
import { caseRoutes } from './case';
import { documentRoutes } from './document';
import { mapRoutes } from './map';
import { outboxRoutes } from './outbox';
import { printerRoutes } from './printer';
import { propertyRoutes } from './property';
import { registerRoutes } from './register';

/** Every screen of a signed-in officer, as `{name, component}`. */
export const routes = [
  ...propertyRoutes,
  ...mapRoutes,
  ...documentRoutes,
  ...caseRoutes,
  ...outboxRoutes,
  ...printerRoutes,
  ...registerRoutes,
  ...adminRoutes,
];
