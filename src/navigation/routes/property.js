import { HomeScreen } from '../../screens/home/HomeScreen';
import { PermitFormScreen } from '../../screens/permit/PermitFormScreen';
import { PermitVerificationScreen } from '../../screens/permit/PermitVerificationScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { PropertyDetailScreen } from '../../screens/property/PropertyDetailScreen';
import { PropertyFormScreen } from '../../screens/property/PropertyFormScreen';

export const propertyRoutes = [
  { name: 'Home', component: HomeScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'PropertyDetail', component: PropertyDetailScreen },
  { name: 'PropertyForm', component: PropertyFormScreen },
  { name: 'PermitVerification', component: PermitVerificationScreen },
  { name: 'PermitForm', component: PermitFormScreen },
];
