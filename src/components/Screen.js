import { View } from 'react-native';
import { makeStyles } from '../theme';
import { BottomBar } from './BottomBar';
import { Header } from './Header';

/** A header, a body that fills the screen, and an optional bottom bar. */
export function Screen({ title, actions, footer, children }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Header title={title} actions={actions} />
      <View style={styles.body}>{children}</View>
      {footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
