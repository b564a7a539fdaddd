import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';

const PAGE_STYLE = 'display: block; width: 100%; margin-bottom: 8px';

async function renderPages(uri) {
  const pdfJs = await window.importPdfJs();
  pdfJs.GlobalWorkerOptions.workerSrc = '/vendor/pdfjs/pdf.worker.min.mjs';
  const pdf = await pdfJs.getDocument({ url: uri }).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1.25 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      style: PAGE_STYLE,
    });
    canvas.dataset.testid = 'pdf-page';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

/** Draws each page with pdf.js, on a canvas whose test ID is `pdf-page`. */
export function FakePdf({ uri, onLoad, onError, style }) {
  const containerRef = useRef(null);
  const showPages = useEffectEvent(canvases => {
    containerRef.current.replaceChildren(...canvases);
    onLoad?.({ pageCount: canvases.length });
  });
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      canvases => isCurrent && showPages(canvases),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <ScrollView tabIndex={0} style={style}>
      <div ref={containerRef} />
    </ScrollView>
  );
}
