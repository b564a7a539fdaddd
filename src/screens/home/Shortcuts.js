import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { joinDetails } from '../../i18n/joinDetails';
import { makeStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { useSignatureRequestList } from '../report/useSignatureRequestList';

/** A signer always has the entry; an author has it once they have sent a report. */
function useSignatureShortcut() {
  const { t } = useTranslation('home');
  const {
    canSign,
    requests = [],
    awaitingRequests = [],
  } = useSignatureRequestList();
  const count = awaitingRequests.length;
  const authorLabel = t(
    count > 0 ? 'report:requests.returned' : 'shortcuts.signatures',
  );
  const label = joinDetails(
    canSign ? t('report:requests.toSign') : authorLabel,
    count,
  );
  return (
    (canSign || requests.length > 0) && {
      label,
      icon: 'pencil-outline',
      route: 'SignatureRequests',
    }
  );
}

export function Shortcuts() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const shortcuts = [
    usePermission('supervise') && {
      label: t('shortcuts.overview'),
      icon: 'stats-chart-outline',
      route: 'Overview',
    },
    {
      label: t('shortcuts.routePlan'),
      icon: 'trail-sign-outline',
      route: 'RoutePlan',
    },
    {
      label: t('shortcuts.reportSite'),
      icon: 'flag-outline',
      route: 'SiteForm',
    },
    useSignatureShortcut(),
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, route }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={styles.shortcut}
        >
          <Icon name={icon} size={18} color="primary" />
          <AppText variant="pill" color="primary">
            {label}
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
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryFill,
  },
}));
