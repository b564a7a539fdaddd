import {
  loadDraftPdfFile,
  loadPdfFile,
  loadPhotoFile,
  loadThumbnailFile,
} from '../sync/downloadFiles';
import { remoteApi } from './remoteApi';

/** Defines a query whose data is the URI of the file that `loadFile(workspace, argument)` gives. */
function defineFileQuery(loadFile) {
  return {
    query: argument => async workspace =>
      workspace.services.files.getUri(await loadFile(workspace, argument)),
    keepUnusedDataFor: 0,
  };
}

export const {
  usePhotoUriQuery,
  useThumbnailUriQuery,
  usePdfUriQuery,
  useDraftPdfUriQuery,
} = remoteApi.injectEndpoints({
  endpoints: build => ({
    photoUri: build.query(defineFileQuery(loadPhotoFile)),
    thumbnailUri: build.query(defineFileQuery(loadThumbnailFile)),
    pdfUri: build.query(defineFileQuery(loadPdfFile)),
    draftPdfUri: build.query(defineFileQuery(loadDraftPdfFile)),
  }),
});
