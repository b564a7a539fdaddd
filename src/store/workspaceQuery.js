import { toProblem } from '../domain/appError';

/** An RTK Query base query whose argument is a function of the officer's workspace. */
export async function runWithWorkspace(task, { extra, signal }) {
  try {
    return { data: (await task(extra.getWorkspace(), signal)) ?? null };
  } catch (error) {
    return { error: toProblem(error) };
  }
}
