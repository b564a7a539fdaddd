import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useSheets } from '../../components';
import { createId } from '../../domain/id';
import { useActions } from '../../hooks/useActions';
import { useDocumentTicket } from '../../hooks/useDocumentTicket';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { printTicket } from '../../printing/printTicket';
import { useCaseHistoryQuery } from '../../store/localQueries';
import { useRetryingTask } from '../document/useRetryingTask';
import { usePrinterOperation } from './usePrinterOperation';

/** Only a summons has the state `printed`; other types have just the event. */
function hasBeenPrinted(document, history) {
  const isPrintEvent = event =>
    event.type === 'printed' && event.documentId === document.id;
  return (
    document.state === 'printed' || Boolean(history?.events.some(isPrintEvent))
  );
}

/**
 * Returns `{printDocument, isPrinting}` for an issued document. A print is recorded only once the
 * printer has taken all of it. With no default printer, it opens the Printer screen, which
 * comes back with the route param `isPrintRequested`.
 */
export function usePrintDocument(document) {
  const { t } = useTranslation('printer');
  const navigation = useNavigation();
  const route = useRoute();
  const services = useServices();
  const sheets = useSheets();
  const actions = useActions();
  const runWithRetry = useRetryingTask();
  const { printer } = usePreferences().preferences;
  const { runOperation, isRunning } = usePrinterOperation();
  const { currentData: history } = useCaseHistoryQuery(document.propertyId);
  // The history shows a print only once it has been recorded and read again.
  const [lastPrintedId, setLastPrintedId] = useState(null);
  const isCopy =
    lastPrintedId === document.id || hasBeenPrinted(document, history);
  const { ticket, isLoading } = useDocumentTicket(document, { isCopy });

  // The final number can arrive while the failure sheet is open; Retry prints it.
  const ticketRef = useRef(ticket);
  useEffect(() => {
    ticketRef.current = ticket;
  }, [ticket]);

  function choosePrinter() {
    navigation.navigate('Printer', { returnRouteName: route.name });
  }

  function recordPrint() {
    const event = {
      id: createId(),
      type: 'printed',
      propertyId: document.propertyId,
      documentId: document.id,
    };
    return runWithRetry(
      async () => {
        await actions.recordDocumentEvent(event);
        showToast(t('printed', { name: printer.name }));
      },
      { title: t('notRecordedTitle'), message: t('notRecordedMessage') },
    );
  }

  async function printDocument() {
    if (!ticket) {
      await sheets.showFailure({
        title: t('ticketUnavailableTitle'),
        message: t('ticketUnavailableMessage'),
      });
    } else if (!printer) {
      choosePrinter();
    } else {
      const isPrinted = await runOperation({
        printerName: printer.name,
        operation: () => printTicket(ticketRef.current, printer, services),
        keptMessage: t('documentKept'),
        onChooseAnother: choosePrinter,
      });
      if (isPrinted) {
        setLastPrintedId(document.id);
        await recordPrint();
      }
    }
  }

  const isPrintRequested = route.params?.isPrintRequested;
  const handlePrintRequest = useEffectEvent(() => {
    navigation.setParams({ isPrintRequested: false });
    printDocument();
  });
  useEffect(() => {
    if (isPrintRequested) {
      handlePrintRequest();
    }
  }, [isPrintRequested]);

  return { printDocument, isPrinting: isRunning || isLoading };
}
