/** An error with a stable `code`, which the `problem` namespace translates. */
export class AppError extends Error {
  constructor(code, message, members = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    Object.assign(this, members);
  }
}

const DISK_FULL_MESSAGE = /SQLITE_FULL|disk is full/i;

/** Converts any error of the data layer to a serialisable `{code, status?, detail, fields?}`. */
export function toProblem(error) {
  if (error instanceof AppError) {
    const { code, status, message, fields } = error;
    return { code, status, detail: message, fields };
  }
  // SQLite drivers report a full disk in the message only.
  const isDiskFull =
    error.code === 'disk_full' || DISK_FULL_MESSAGE.test(error.message);
  return {
    code: isDiskFull ? 'disk_full' : 'storage_failed',
    detail: error.message,
  };
}
