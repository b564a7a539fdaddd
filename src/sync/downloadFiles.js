import { createId } from '../domain/id';
import { getCacheDirectory } from '../storage/fileCache';
import { getPhotoPath, getThumbnailPath } from '../storage/photoFiles';

const PDF_CONTENT_TYPE = 'application/pdf';

async function loadJpegFile({ client, services }, path, filePath) {
  if (!(await services.files.exists(filePath))) {
    await client.download({ path, filePath, contentType: 'image/jpeg' });
  }
  return filePath;
}

/** Resolves to the path of a photo's file, which is downloaded unless the phone has it. */
export function loadPhotoFile(workspace, photoId) {
  return loadJpegFile(
    workspace,
    `/photos/${photoId}/image`,
    getPhotoPath(workspace.directory, photoId),
  );
}

/** Like `loadPhotoFile`, for the thumbnail. */
export function loadThumbnailFile(workspace, photoId) {
  return loadJpegFile(
    workspace,
    `/photos/${photoId}/thumbnail`,
    getThumbnailPath(workspace.directory, photoId),
  );
}

/**
 * Resolves to the path of a numbered document's PDF. The final PDF is downloaded once. While photos
 * are missing the PDF can still change, so its cached copy is used offline only.
 */
export async function loadPdfFile(workspace, { id, number, photosComplete }) {
  const { client, directory, services } = workspace;
  const basePath = `${getCacheDirectory(directory)}/${id}.${number}`;
  const finalPath = `${basePath}.pdf`;
  const incompletePath = `${basePath}.incomplete.pdf`;
  if (await services.files.exists(finalPath)) {
    return finalPath;
  }
  const isOnline = await services.connectivity.isOnline();
  if (!isOnline && (await services.files.exists(incompletePath))) {
    return incompletePath;
  }
  const filePath = photosComplete ? finalPath : incompletePath;
  await client.download({
    path: `/documents/${id}/pdf`,
    filePath,
    contentType: PDF_CONTENT_TYPE,
  });
  return filePath;
}

/**
 * Resolves to the path of a new PDF of `content`, marked DRAFT.
 *
 * @param {import('../api/schema.gen').components['schemas']['DocumentDraft']} content
 */
export async function loadDraftPdfFile({ client, directory }, content) {
  const filePath = `${getCacheDirectory(directory)}/${createId()}.draft.pdf`;
  await client.download({
    method: 'POST',
    path: '/documents/preview',
    body: content,
    filePath,
    contentType: PDF_CONTENT_TYPE,
  });
  return filePath;
}
