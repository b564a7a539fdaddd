import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { useRegisterPresenceQuery } from '../../store/homeQueries';
import { FLOATING_SHADOW, makeStyles, radius, spacing } from '../../theme';
import { FollowUpList } from '../followUp/FollowUpList';
import { FilterChips } from './FilterChips';
import { HomeHeader } from './HomeHeader';
import { PropertyList } from './PropertyList';
import { PropertyMap } from './PropertyMap';
import { SearchResults } from './SearchResults';

const FLOATING_BUTTON_INSET = 72;

/** An officer with no assigned property starts on Nearby. */
function useDefaultFilter() {
  const { data } = useRegisterPresenceQuery();
  return data?.hasProperties && !data.hasAssignments ? 'nearby' : 'assigned';
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const canSupervise = usePermission('supervise');
  const defaultFilter = useDefaultFilter();
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setChosenFilter] = useState(null);
  const [chosenView, setChosenView] = useState('list');
  const filter = chosenFilter ?? defaultFilter;
  const bottomInset = canSupervise ? FLOATING_BUTTON_INSET : 0;
  const isSearching = searchText.trim() !== '';
  // Search results and follow-ups are always a list.
  const view = isSearching || filter === 'followUps' ? 'list' : chosenView;

  function changeView(nextView) {
    setChosenView(nextView);
    if (nextView === 'map') {
      Keyboard.dismiss();
      setSearchText('');
      setChosenFilter(filter === 'followUps' ? null : chosenFilter);
    }
  }

  function renderBody() {
    if (isSearching) {
      return <SearchResults searchText={searchText.trim()} />;
    }
    const chips = <FilterChips filter={filter} onChange={setChosenFilter} />;
    const addButton = canSupervise && (
      <Button
        icon="add"
        label={t('addProperty.label')}
        aria-label={t('addProperty.accessibleLabel')}
        onPress={() => navigation.navigate('PropertyForm')}
        style={styles.addButton}
      />
    );
    if (view === 'map') {
      return (
        <PropertyMap
          key={filter}
          filter={filter}
          chips={chips}
          floatingAction={addButton}
          onShowList={() => changeView('list')}
        />
      );
    }
    return (
      <>
        {chips}
        {filter === 'followUps' ? (
          <FollowUpList bottomInset={bottomInset} />
        ) : (
          <PropertyList
            key={filter}
            filter={filter}
            bottomInset={bottomInset}
          />
        )}
        <View style={[styles.floatingCorner, { bottom: bottom + spacing.lg }]}>
          {addButton}
        </View>
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <HomeHeader
        searchText={searchText}
        onSearchTextChange={setSearchText}
        view={view}
        onViewChange={changeView}
      />
      {renderBody()}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  floatingCorner: { position: 'absolute', right: spacing.lg },
  addButton: {
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radius.round,
    boxShadow: FLOATING_SHADOW,
  },
}));
