import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SegmentedControl,
  showToast,
  useSheets,
} from '../../components';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { PAPER_WIDTHS_MM } from '../../printing/paper';
import { printTicket } from '../../printing/printTicket';
import { createTestPageTicket } from '../../printing/testPageTicket';
import { PrinterList } from './PrinterList';
import { usePrinterList } from './usePrinterList';
import { usePrinterOperation } from './usePrinterOperation';

/** A 58 mm ticket also prints on 80 mm paper. */
const DEFAULT_WIDTH_MM = 58;

/** With the param `returnRouteName`, choosing a printer goes back to that route to print. */
export function PrinterScreen({ navigation, route }) {
  const { t } = useTranslation('printer');
  const services = useServices();
  const sheets = useSheets();
  const { preferences, updatePreferences } = usePreferences();
  const list = usePrinterList();
  const { runOperation, isRunning } = usePrinterOperation();
  const [connectingAddress, setConnectingAddress] = useState(null);
  const [unsavedWidthMm, setUnsavedWidthMm] = useState(DEFAULT_WIDTH_MM);
  const defaultPrinter = preferences.printer;
  const widthMm = defaultPrinter?.widthMm ?? unsavedWidthMm;
  const returnRouteName = route.params?.returnRouteName;

  /** Resolves to whether the preference was saved. */
  async function savePrinter(printer) {
    try {
      await updatePreferences({ printer });
      return true;
    } catch (error) {
      await sheets.showFailure({ title: t('notSavedTitle'), error });
      return false;
    }
  }

  async function selectPrinter({ address, name }) {
    const isConnected = await runOperation({
      printerName: name,
      operation() {
        setConnectingAddress(address);
        return services.printer
          .connect(address)
          .finally(() => setConnectingAddress(null));
      },
    });
    if (!isConnected || !(await savePrinter({ address, name, widthMm }))) {
      return;
    }
    if (returnRouteName && navigation.isFocused()) {
      navigation.popTo(
        returnRouteName,
        { isPrintRequested: true },
        { merge: true },
      );
    } else {
      showToast(t('connected', { name }));
    }
  }

  function changeWidth(newWidthMm) {
    setUnsavedWidthMm(newWidthMm);
    if (defaultPrinter) {
      savePrinter({ ...defaultPrinter, widthMm: newWidthMm });
    }
  }

  async function printTestPage() {
    const ticket = createTestPageTicket(defaultPrinter, services.serverUrl);
    const isPrinted = await runOperation({
      printerName: defaultPrinter.name,
      operation: () => printTicket(ticket, defaultPrinter, services),
    });
    if (isPrinted) {
      showToast(t('testPagePrinted'));
    }
  }

  return (
    <Screen
      title={t('title')}
      actions={[
        {
          icon: 'refresh-outline',
          label: t('searchAgain'),
          onPress: list.search,
        },
      ]}
      footer={
        defaultPrinter &&
        !list.error && (
          <Button
            icon="print-outline"
            label={t('printTestPage')}
            isLoading={isRunning && !connectingAddress}
            onPress={printTestPage}
          />
        )
      }
    >
      <ScrollContent onRefresh={list.search}>
        {returnRouteName && (
          <Banner
            icon="print"
            title={t('chooseToPrintTitle')}
            message={t('chooseToPrintMessage')}
          />
        )}
        {!returnRouteName && !defaultPrinter && (
          <Banner
            icon="print"
            title={t('noDefaultTitle')}
            message={t('noDefaultMessage')}
          />
        )}
        {!returnRouteName && defaultPrinter && (
          <Card>
            <RowGroup isFirst>
              <ListRow
                icon="print"
                tone="success"
                title={defaultPrinter.name}
                subtitle={t('defaultPrinter')}
                accessory={
                  <IconButton
                    icon="close-circle-outline"
                    color="textSecondary"
                    label={t('forget')}
                    onPress={() => savePrinter(undefined)}
                  />
                }
              />
            </RowGroup>
          </Card>
        )}
        <Card title={t('paperWidth')}>
          <SegmentedControl
            label={t('paperWidth')}
            options={PAPER_WIDTHS_MM.map(value => ({
              value,
              label: t('paperWidthOption', { widthMm: value }),
            }))}
            value={widthMm}
            onChange={changeWidth}
          />
        </Card>
        <PrinterList
          list={list}
          defaultAddress={defaultPrinter?.address}
          connectingAddress={connectingAddress}
          onSelect={selectPrinter}
        />
      </ScrollContent>
    </Screen>
  );
}
