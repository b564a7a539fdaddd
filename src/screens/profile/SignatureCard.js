import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText, Button, FieldCard } from '../../components';
import { makeStyles, radius, spacing } from '../../theme';

export function SignatureCard({ signatureUrl }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <FieldCard icon="pencil-outline" label={t('signature.title')}>
      {signatureUrl ? (
        <View style={styles.paper}>
          <Image
            aria-label={t('signature.image')}
            source={{ uri: signatureUrl }}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
      ) : (
        <AppText variant="secondary">{t('signature.missing')}</AppText>
      )}
      <Button
        isCompact
        variant="outline"
        label={t(signatureUrl ? 'signature.replace' : 'signature.add')}
        onPress={() => navigation.navigate('Signature')}
      />
    </FieldCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.paper,
  },
  image: { height: 72 },
}));
