import { AppError } from '../domain/appError';
import {
  readVersionedFiles,
  removeVersionedFile,
  writeVersionedFile,
} from './versionedFiles';

// Raise it when the shape of a draft or of a form's values changes, and convert in `decodeDraft`.
const FORMAT_VERSION = 1;

function getDraftDirectory(directory) {
  return `${directory}/drafts`;
}

function decodeDraft({ formatVersion, draft }) {
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'app_outdated',
      `Draft format ${formatVersion} is newer than this app's, ${FORMAT_VERSION}`,
    );
  }
  return draft;
}

export async function readDraftFiles(files, directory) {
  const valuesById = await readVersionedFiles(
    files,
    getDraftDirectory(directory),
  );
  return [...valuesById.values()].map(decodeDraft);
}

export function writeDraftFile(files, directory, draft) {
  return writeVersionedFile(files, getDraftDirectory(directory), draft.id, {
    formatVersion: FORMAT_VERSION,
    draft,
  });
}

export function removeDraftFile(files, directory, id) {
  return removeVersionedFile(files, getDraftDirectory(directory), id);
}
