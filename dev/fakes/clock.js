import { getState } from '../preview/public/deviceState.mjs';

export const clock = {
  now: () => Date.now() + getState().clockOffsetMinutes * 60000,
};
