import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { useProfile } from '../../hooks/useProfile';
import { joinDetails } from '../../i18n/joinDetails';
import { useSignatureRequestsQuery } from '../../store/localQueries';
import { makeStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';

/** A signer always has the entry; an author has it once they have sent a report. */
function useSignatureShortcut() {
  const { id: officerId } = useProfile();
  const canSign = usePermission('signReport');
  const { data: requests = [] } = useSignatureRequestsQuery();
  const shortcut = { icon: 'pencil-outline', route: 'SignatureRequests' };
  if (canSign) {
    return {
      ...shortcut,
      name: 'toSign',
      count: requests.filter(({ status }) => status === 'pending').length,
    };
  }
  return (
    requests.some(({ author }) => author.id === officerId) && {
      ...shortcut,
      name: 'signatures',
    }
  );
}

export function Shortcuts() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const shortcuts = [
    usePermission('supervise') && {
      name: 'overview',
      icon: 'stats-chart-outline',
      route: 'Overview',
    },
    { name: 'routePlan', icon: 'trail-sign-outline', route: 'RoutePlan' },
    { name: 'reportSite', icon: 'flag-outline', route: 'SiteForm' },
    useSignatureShortcut(),
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      {shortcuts.map(({ name, icon, route, count }) => (
        <Touchable
          key={name}
          onPress={() => navigation.navigate(route)}
          style={styles.shortcut}
        >
          <Icon name={icon} size={18} color="primary" />
          <AppText variant="secondaryStrong" color="primary">
            {joinDetails(t(`shortcuts.${name}`), count)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryFill,
  },
}));
