import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Button, ListRow, Touchable } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useSession } from '../../hooks/useSession';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { useSavePreferences } from '../profile/useSavePreferences';
import { BrandLayout } from './BrandLayout';

const FEATURE_ICONS = {
  permits: 'shield-checkmark-outline',
  printing: 'print-outline',
  evidence: 'lock-closed-outline',
};

function LanguageLinks() {
  const { t, i18n } = useTranslation('profile');
  const savePreferences = useSavePreferences();
  return (
    <View role="radiogroup" aria-label={t('language')} style={styles.languages}>
      {Object.entries(LANGUAGE_NAMES).map(([language, name]) => {
        const isCurrent = language === i18n.language;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isCurrent}
            onPress={() => savePreferences({ language })}
            style={styles.language}
          >
            <AppText variant={isCurrent ? 'secondaryStrong' : 'secondary'}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SignInScreen() {
  const { t } = useTranslation('signIn');
  const { status, problem, signIn } = useSession();
  const isOnline = useIsOnline();
  const getProblemMessage = useProblemMessage();
  const footer = (
    <>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" title={t('offline')} />
      )}
      {isOnline && problem && (
        <Banner
          role="alert"
          tone="danger"
          icon="alert-circle"
          title={getProblemMessage(problem)}
        />
      )}
      <Button
        icon="business-outline"
        label={t(status === 'signingIn' ? 'signingIn' : 'signIn')}
        isLoading={status === 'signingIn'}
        disabled={!isOnline}
        onPress={() => signIn()}
      />
      <LanguageLinks />
    </>
  );
  return (
    <BrandLayout footer={footer}>
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <ListRow
          key={feature}
          icon={icon}
          title={t(`features.${feature}.title`)}
          subtitle={t(`features.${feature}.message`)}
        />
      ))}
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', justifyContent: 'center' },
  language: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
});
