import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchesSearch } from '../domain/matchesSearch';
import { makeStyles } from '../theme';
import { AppText } from './AppText';
import { OptionRow } from './OptionRow';
import { SearchBar } from './SearchBar';

const MIN_SEARCHABLE_OPTION_COUNT = 11;

/**
 * The `{value, label, description}` options of a sheet, as radio buttons or
 * checkboxes (`role`). A long list has a search bar.
 */
export function OptionList({ role, label, options, isChecked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(option =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, searchText),
  );

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchBar
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search.placeholder')}
          style={styles.search}
        />
      )}
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {matchingOptions.map(option => (
          <OptionRow
            key={String(option.value)}
            role={role}
            label={option.label}
            description={option.description}
            isChecked={isChecked(option.value)}
            onPress={() => onPress(option.value)}
          />
        ))}
      </View>
      {searchText !== '' && matchingOptions.length === 0 && (
        <AppText color="textSecondary">
          {t('search.noResultsMessage', { searchText })}
        </AppText>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  search: { backgroundColor: colors.input },
}));
