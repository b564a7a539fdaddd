import { useSession } from '../hooks/useSession';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SplashScreen } from '../screens/signIn/SplashScreen';
import { StorageFailureScreen } from '../screens/signIn/StorageFailureScreen';
import { AppNavigator } from './AppNavigator';

const COMPONENTS_BY_STATUS = {
  loading: SplashScreen,
  signedOut: SignInScreen,
  signingIn: SignInScreen,
  failed: StorageFailureScreen,
  signedIn: AppNavigator,
};

export function SessionSwitch() {
  const Component = COMPONENTS_BY_STATUS[useSession().status];
  return <Component />;
}
