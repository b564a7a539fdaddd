import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  EmptyState,
  ListRow,
  Pill,
  RowGroup,
  SectionTitle,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { spacing, TOUCH_TARGET_SIZE, useColors } from '../../theme';
import { describePrinterFailure } from './printerFailure';

function PrinterGroup({
  title,
  printers,
  defaultAddress,
  connectingAddress,
  onSelect,
}) {
  const { t } = useTranslation('printer');
  if (printers.length === 0) {
    return null;
  }

  function renderStatus({ address }) {
    if (address === connectingAddress) {
      return <Pill icon="bluetooth" tone="primary" label={t('connecting')} />;
    }
    return (
      address === defaultAddress && (
        <Pill icon="checkmark-circle" tone="success" label={t('default')} />
      )
    );
  }

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        <RowGroup isFirst>
          {printers.map(printer => (
            <ListRow
              key={printer.address}
              icon="print-outline"
              title={printer.name}
              accessory={renderStatus(printer)}
              hasChevron={false}
              onPress={() => onSelect(printer)}
            />
          ))}
        </RowGroup>
      </Card>
    </>
  );
}

function SearchProgress() {
  const { t } = useTranslation('printer');
  const colors = useColors();
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText color="textSecondary" aria-live="polite">
        {t('searching')}
      </AppText>
    </View>
  );
}

function SearchFailure({ error, onRetry }) {
  const { t } = useTranslation('printer');
  const { permissions } = useServices();
  const { needsSettings, ...content } = describePrinterFailure(
    error,
    t('anyPrinter'),
    t,
  );
  const retryAction = { label: t('common:actions.retry'), onPress: onRetry };
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => permissions.openSettings(),
  };
  return (
    <EmptyState
      {...content}
      tone="danger"
      action={needsSettings ? settingsAction : retryAction}
    />
  );
}

/** `list` is the result of `usePrinterList`. */
export function PrinterList({ list, ...groupProps }) {
  const { t } = useTranslation('printer');
  const { printers = [], error, isSearching, search } = list;

  if (error) {
    return <SearchFailure error={error} onRetry={search} />;
  }
  if (printers.length === 0 && !isSearching) {
    return (
      <EmptyState
        icon="print-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('searchAgain'), onPress: search }}
      />
    );
  }
  return (
    <>
      <PrinterGroup
        title={t('paired')}
        printers={printers.filter(printer => printer.isPaired)}
        {...groupProps}
      />
      <PrinterGroup
        title={t('nearby')}
        printers={printers.filter(printer => !printer.isPaired)}
        {...groupProps}
      />
      {isSearching ? (
        <SearchProgress />
      ) : (
        <AppText variant="secondary" align="center" style={styles.hint}>
          {t('missingHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  hint: { paddingHorizontal: spacing.lg },
});
