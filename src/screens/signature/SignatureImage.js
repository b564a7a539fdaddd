import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';

/** A signature on white in both themes, since its ink is black. */
export function SignatureImage({ signatureUrl }) {
  const { t } = useTranslation('signature');
  const styles = useStyles();

  return (
    <View style={styles.paper}>
      <Image
        accessible
        aria-label={t('title')}
        source={{ uri: signatureUrl }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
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
  image: { height: 88 },
}));
