import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Chip,
  ChipRow,
  List,
  Screen,
  SearchHeader,
  useSheets,
  useUnsavedChangesGuard,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { isPinned } from '../../domain/mapRegion';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePosition } from '../../hooks/usePosition';
import { useSearchQuery } from '../../store/localQueries';
import {
  useComputeRoutePlanMutation,
  useSaveRoutePlanMutation,
} from '../../store/mapQueries';
import { spacing } from '../../theme';
import { useFilteredProperties } from '../home/useFilteredProperties';
import { StopOption } from './StopOption';

const MAX_STOP_COUNT = constraints.RoutePlanInput.stops.maxItems;

function useCandidates(filter, searchText, selection) {
  const filtered = useFilteredProperties(filter);
  const search = useSearchQuery(searchText || skipToken);
  if (searchText) {
    return { ...search, properties: search.data?.properties };
  }
  return filter === 'selected' ? { properties: selection } : filtered;
}

function usePlanSelection(onPlanned) {
  const { t } = useTranslation('route');
  const sheets = useSheets();
  const { position } = usePosition();
  const [computePlan, { isLoading: isComputing }] =
    useComputeRoutePlanMutation();
  const [savePlan, { isLoading: isSaving }] = useSaveRoutePlanMutation();

  async function planSelection(properties) {
    try {
      const plan = await computePlan({ origin: position, properties }).unwrap();
      await savePlan(plan).unwrap();
      onPlanned();
    } catch (error) {
      const shouldRetry = await sheets.showFailure({
        icon: 'trail-sign-outline',
        title: t('picker.failedTitle'),
        error,
        message: t('picker.selectionKept'),
        canRetry: true,
      });
      if (shouldRetry) {
        await planSelection(properties);
      }
    }
  }
  return { planSelection, isPlanning: isComputing || isSaving };
}

/** Chooses the properties of the round. `onCancel` returns to an existing round. */
export function StopPicker({ initialProperties, onPlanned, onCancel }) {
  const { t } = useTranslation('route');
  const isOnline = useIsOnline();
  const [initialSelection] = useState(() => initialProperties.filter(isPinned));
  const [selection, setSelection] = useState(initialSelection);
  useUnsavedChangesGuard(
    selection !== initialSelection && selection.length > 0,
  );
  const [filter, setFilter] = useState('assigned');
  const [searchText, setSearchText] = useState('');
  const trimmedText = searchText.trim();
  const { properties, error, refetch } = useCandidates(
    filter,
    trimmedText,
    selection,
  );
  const { planSelection, isPlanning } = usePlanSelection(onPlanned);

  const isSelected = property => selection.some(({ id }) => id === property.id);
  const isFull = selection.length >= MAX_STOP_COUNT;
  const addable = (properties ?? []).filter(
    property => isPinned(property) && !isSelected(property),
  );
  const canAddAll =
    addable.length > 0 && selection.length + addable.length <= MAX_STOP_COUNT;

  function toggleProperty(property) {
    setSelection(
      isSelected(property)
        ? selection.filter(({ id }) => id !== property.id)
        : [...selection, property],
    );
  }

  function changeFilter(nextFilter) {
    setFilter(nextFilter);
    setSearchText('');
  }

  return (
    <Screen
      title={t('plan.title')}
      actions={[
        onCancel && {
          icon: 'close',
          label: t('picker.keepPlan'),
          onPress: onCancel,
        },
      ]}
      footer={
        <>
          {!isOnline && (
            <Banner
              tone="warning"
              icon="cloud-offline"
              message={t('picker.offlineMessage')}
            />
          )}
          {isFull && (
            <AppText variant="secondary" align="center" aria-live="polite">
              {t('picker.full', { count: MAX_STOP_COUNT })}
            </AppText>
          )}
          <Button
            icon="trail-sign"
            label={
              selection.length > 0
                ? t('picker.submit', { count: selection.length })
                : t('picker.submitEmpty')
            }
            disabled={selection.length === 0 || !isOnline}
            isLoading={isPlanning}
            onPress={() => planSelection(selection)}
          />
        </>
      }
    >
      <SearchHeader
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('picker.searchPlaceholder')}
      />
      <ChipRow>
        {['assigned', 'nearby', 'selected'].map(name => (
          <Chip
            key={name}
            label={t(`picker.filters.${name}`)}
            count={name === 'selected' ? selection.length : undefined}
            isSelected={name === filter && !trimmedText}
            onPress={() => changeFilter(name)}
          />
        ))}
      </ChipRow>
      <List
        items={properties}
        error={error}
        onRetry={refetch}
        searchText={trimmedText}
        empty={{
          icon: 'trail-sign-outline',
          title: t(`picker.empty.${filter}.title`),
          message: t(`picker.empty.${filter}.message`),
        }}
        header={
          <View style={styles.instructions}>
            <AppText variant="secondary" style={styles.instructionText}>
              {t('picker.instructions', { count: MAX_STOP_COUNT })}
            </AppText>
            <Button
              isCompact
              variant="text"
              label={t(canAddAll ? 'picker.selectAll' : 'picker.selectNone')}
              disabled={!canAddAll && selection.length === 0}
              onPress={() =>
                setSelection(canAddAll ? [...selection, ...addable] : [])
              }
            />
          </View>
        }
        renderItem={property => (
          <StopOption
            property={property}
            isSelected={isSelected(property)}
            isFull={isFull}
            onPress={() => toggleProperty(property)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  instructionText: { flex: 1, paddingVertical: spacing.sm },
});
