import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Chip, OptionRow, SearchBar, Sheet } from '../../components';
import { usePropertyQuery, useSearchQuery } from '../../store/localQueries';
import { makeStyles } from '../../theme';

const MAX_RESULT_COUNT = 8;

function PropertyOptions({ value, onChoose }) {
  const { t } = useTranslation('audit');
  const styles = useStyles();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const { data } = useSearchQuery(searchText || skipToken);
  const properties = searchText ? data?.properties : undefined;

  return (
    <>
      <SearchBar
        value={text}
        onChangeText={setText}
        placeholder={t('filters.searchProperty')}
        style={styles.search}
      />
      <View role="radiogroup" aria-label={t('filters.property')}>
        <OptionRow
          role="radio"
          label={t('filters.allProperties')}
          isChecked={!value}
          onPress={() => onChoose(null)}
        />
        {properties?.slice(0, MAX_RESULT_COUNT).map(property => (
          <OptionRow
            key={property.id}
            role="radio"
            label={property.address}
            description={property.parcelRef}
            isChecked={property.id === value}
            onPress={() => onChoose(property.id)}
          />
        ))}
      </View>
      {properties?.length === 0 && (
        <AppText color="textSecondary">
          {t('common:search.noResultsMessage', { searchText })}
        </AppText>
      )}
    </>
  );
}

export function PropertyFilterChip({ value, onChange }) {
  const { t } = useTranslation('audit');
  const [isOpen, setIsOpen] = useState(false);
  const { currentData: property } = usePropertyQuery(value ?? skipToken);

  function closeSheet(propertyId) {
    setIsOpen(false);
    if (propertyId !== undefined) {
      onChange(propertyId ?? undefined);
    }
  }

  return (
    <>
      <Chip
        hasMenu
        label={
          value
            ? (property?.address ?? t('filters.property'))
            : t('filters.allProperties')
        }
        isSelected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('filters.property')} onClose={closeSheet}>
          {close => <PropertyOptions value={value} onChoose={close} />}
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  search: { backgroundColor: colors.input },
}));
