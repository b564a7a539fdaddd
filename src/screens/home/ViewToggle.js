import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components';
import { makeStyles, radius } from '../../theme';

const VIEW_ICONS = { list: 'list', map: 'map-outline' };

export function ViewToggle({ view, onChange }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('views.label')} style={styles.track}>
      {Object.entries(VIEW_ICONS).map(([name, icon]) => (
        <IconButton
          key={name}
          role="radio"
          aria-checked={name === view}
          icon={icon}
          size={20}
          label={t(`views.${name}`)}
          color={name === view ? 'header' : 'onHeader'}
          onPress={() => onChange(name)}
          style={name === view && styles.selected}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.headerControl,
  },
  selected: {
    borderWidth: 4,
    borderColor: colors.headerControl,
    backgroundColor: colors.onHeader,
  },
}));
