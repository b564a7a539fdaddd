import { RoutePlanScreen } from '../../screens/route/RoutePlanScreen';
import { RouteScreen } from '../../screens/route/RouteScreen';

export const mapRoutes = [
  { name: 'Route', component: RouteScreen },
  { name: 'RoutePlan', component: RoutePlanScreen },
];
