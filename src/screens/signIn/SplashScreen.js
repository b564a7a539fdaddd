import { View } from 'react-native';
import { Logo } from '../../components';
import { makeStyles, useColors } from '../../theme';

/** Continues the launch screen while the stored session opens. */
export function SplashScreen() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.screen}>
      <Logo size={96} color={colors.onHeader} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
