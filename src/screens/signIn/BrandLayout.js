import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Logo } from '../../components';
import { makeStyles, spacing, useColors } from '../../theme';

/** The logo on the brand colour, then `children`, then a `footer` that stays in view. */
export function BrandLayout({ footer, children }) {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Logo size={92} color={colors.onHeader} />
          <AppText
            role="heading"
            variant="figure"
            color="onHeader"
            style={styles.name}
          >
            Aplomb
          </AppText>
          <AppText color="onHeaderSecondary" align="center">
            {t('tagline')}
          </AppText>
        </View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>
        {footer}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  statusBar: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    backgroundColor: colors.header,
  },
  name: { marginTop: spacing.sm, fontSize: 32, lineHeight: 38 },
  body: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
}));
