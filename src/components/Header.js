import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** @param {{title: string, actions?: {icon: string, label: string, onPress: Function, disabled?: boolean}[]}} props */
export function Header({ title, actions = [] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const visibleActions = actions.filter(Boolean);
  // Equal widths on both sides keep the title centred.
  const sideStyle = {
    width: Math.max(1, visibleActions.length) * TOUCH_TARGET_SIZE,
  };
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={sideStyle}>
        <IconButton
          icon="chevron-back"
          size={24}
          color="onHeader"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="header"
        color="onHeader"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.actions, sideStyle]}>
        {visibleActions.map(action => (
          <IconButton key={action.label} color="onHeader" {...action} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: colors.header,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row' },
}));
