import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  FieldCard,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '../../components';
import { usePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { useSettings } from '../../hooks/useSettings';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';
import { SignatureCard } from './SignatureCard';
import { SignOutButton } from './SignOutButton';
import { useSavePreferences } from './useSavePreferences';

const THEMES = ['system', 'light', 'dark'];
const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({ value, label }),
);

function IdentityCard({ profile }) {
  const { t } = useTranslation('profile');
  const settings = useSettings();
  return (
    <Card style={styles.identity}>
      <Avatar fullName={profile.fullName} size={64} />
      <View style={styles.identityText}>
        <AppText role="heading" variant="pageTitle">
          {profile.fullName}
        </AppText>
        <AppText>{t(`common:roles.${profile.role}`)}</AppText>
        <AppText variant="secondary">
          {joinDetails(
            t('badge', { badgeNo: profile.badgeNo }),
            settings?.name,
          )}
        </AppText>
      </View>
    </Card>
  );
}

export function ProfileScreen({ navigation }) {
  const { t, i18n } = useTranslation('profile');
  const profile = useProfile();
  const { printer, theme } = usePreferences().preferences;
  const savePreferences = useSavePreferences();
  const { draftCount, unsentCount } = useSyncStatus();
  const outboxSummary = joinDetails(
    draftCount > 0 && t('outbox.draftCount', { count: draftCount }),
    unsentCount > 0 && t('outbox.unsentCount', { count: unsentCount }),
  );
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <IdentityCard profile={profile} />
        <SignatureCard signatureUrl={profile.signatureUrl} />
        <Card>
          <RowGroup isFirst>
            <ListRow
              icon="print-outline"
              title={t('printer.title')}
              subtitle={
                printer ? t('printer.summary', printer) : t('printer.none')
              }
              onPress={() => navigation.navigate('Printer')}
            />
            <ListRow
              icon="file-tray-full-outline"
              title={t('outbox.title')}
              subtitle={outboxSummary || t('outbox.empty')}
              onPress={() => navigation.navigate('Outbox')}
            />
          </RowGroup>
        </Card>
        <FieldCard icon="language-outline" label={t('language')}>
          <SegmentedControl
            label={t('language')}
            options={LANGUAGE_OPTIONS}
            value={i18n.language}
            onChange={language => savePreferences({ language })}
          />
        </FieldCard>
        <FieldCard icon="contrast-outline" label={t('theme.title')}>
          <SegmentedControl
            label={t('theme.title')}
            options={THEMES.map(value => ({
              value,
              label: t(`theme.${value}`),
            }))}
            value={theme}
            onChange={value => savePreferences({ theme: value })}
          />
        </FieldCard>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identityText: { flex: 1 },
});
