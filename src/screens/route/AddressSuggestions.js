import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ListRow, RowGroup } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { joinDetails } from '../../i18n/joinDetails';
import { useAddressSuggestionsQuery } from '../../store/mapQueries';
import { spacing } from '../../theme';
import { MapDataCredit } from './MapDataCredit';

function SuggestionRow({ suggestion, onPress }) {
  const { t } = useTranslation('route');
  const { address, locality, source, precision, unknownHouseNumber } =
    suggestion;
  const isRegistered = source === 'register';
  const mapIcon =
    precision === 'street' ? 'trail-sign-outline' : 'location-outline';

  return (
    <ListRow
      icon={isRegistered ? 'business-outline' : mapIcon}
      tone={unknownHouseNumber ? 'warning' : 'primary'}
      title={address}
      subtitle={joinDetails(
        locality,
        isRegistered && t('address.inRegister'),
        unknownHouseNumber &&
          t('address.unknownNumber', { number: unknownHouseNumber }),
      )}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

export function AddressSuggestions({ text, onPick, onDismiss }) {
  const { t } = useTranslation('route');
  const queryText = useDebouncedValue(text);
  // `data` keeps the previous list on screen while the next one loads.
  const { data: suggestions, error } = useAddressSuggestionsQuery(queryText);

  if (error || !suggestions?.length) {
    const status = suggestions ? 'noMatch' : 'searching';
    return (
      <AppText variant="secondary" aria-live="polite">
        {t(`address.${error ? 'unavailable' : status}`)}
      </AppText>
    );
  }
  return (
    <View style={styles.list}>
      <RowGroup isFirst>
        {suggestions.map(suggestion => (
          <SuggestionRow
            key={`${suggestion.address} ${suggestion.lat} ${suggestion.lon}`}
            suggestion={suggestion}
            onPress={() => onPick(suggestion)}
          />
        ))}
      </RowGroup>
      <View style={styles.footer}>
        <MapDataCredit />
        <Button
          isCompact
          variant="text"
          label={t('address.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
