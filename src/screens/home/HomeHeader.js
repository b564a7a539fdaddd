import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Avatar, SearchBar, Touchable } from '../../components';
import { useProfile } from '../../hooks/useProfile';
import { joinDetails } from '../../i18n/joinDetails';
import { makeStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { SyncBadge } from './SyncBadge';
import { ViewToggle } from './ViewToggle';

export function HomeHeader({
  searchText,
  onSearchTextChange,
  view,
  onViewChange,
}) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { badgeNo, fullName, role } = useProfile();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('profileLabel', { fullName })}
          onPress={() => navigation.navigate('Profile')}
          style={[styles.row, styles.officer]}
        >
          <Avatar isOnHeader fullName={fullName} />
          <View style={styles.flexible}>
            <AppText
              variant="header"
              color="onHeader"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {fullName}
            </AppText>
            <AppText
              variant="secondary"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {joinDetails(t(`common:roles.${role}`), badgeNo)}
            </AppText>
          </View>
        </Touchable>
        <SyncBadge />
      </View>
      <View style={styles.row}>
        <SearchBar
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={t('searchPlaceholder')}
          style={styles.flexible}
        />
        <ViewToggle view={view} onChange={onViewChange} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  officer: { flex: 1, gap: spacing.md, minHeight: TOUCH_TARGET_SIZE },
  flexible: { flex: 1 },
}));
