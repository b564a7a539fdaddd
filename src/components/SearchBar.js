import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { removeInvalidCharacters } from '../domain/text';
import {
  makeStyles,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchBar({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.bar, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={text => onChangeText(removeInvalidCharacters(text))}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
