import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import { Sheet } from './Sheet';

export const OpenSheetContext = createContext(null);

/**
 * Shows one sheet at a time. A request made while a sheet is open, as by a
 * double tap, resolves as dismissed.
 */
export function SheetProvider({ children }) {
  const [sheet, setSheet] = useState({ isOpen: false });
  const resolveRef = useRef(null);

  const openSheet = useCallback(async (title, renderContent) => {
    if (resolveRef.current) {
      return undefined;
    }
    setSheet({ isOpen: true, title, renderContent });
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  // The promise resolves after the sheet unmounts, because iOS cannot present a
  // picker or a share sheet over a modal that is closing.
  useEffect(() => {
    if (sheet.hasClosed) {
      resolveRef.current(sheet.result);
      resolveRef.current = null;
    }
  }, [sheet]);

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {sheet.isOpen && (
        <Sheet
          title={sheet.title}
          onClose={result => setSheet({ hasClosed: true, result })}
        >
          {sheet.renderContent}
        </Sheet>
      )}
    </OpenSheetContext>
  );
}
