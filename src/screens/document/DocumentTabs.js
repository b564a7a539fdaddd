import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../components';
import { makeStyles, spacing, TOUCH_TARGET_SIZE } from '../../theme';

/** `tabs` are keys of `document:tabs`. */
export function DocumentTabs({ tabs, selectedTab, onSelect }) {
  const { t } = useTranslation('document');
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(tab => {
        const isSelected = tab === selectedTab;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t(`tabs.${tab}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
}));
