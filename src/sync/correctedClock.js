// The Date header has whole seconds, so smaller offsets and slower replies say nothing reliable.
const MIN_OFFSET_CHANGE_MS = 3000;
const MAX_ROUND_TRIP_MS = 5000;

/** The phone's clock, corrected by the last offset seen from the server. */
export function createCorrectedClock(phoneClock, initialOffsetMs) {
  let offsetMs = initialOffsetMs;
  return {
    now: () => phoneClock.now() + offsetMs,
    getOffset: () => offsetMs,

    /** Takes the server time of a reply that has just arrived. Returns whether the offset changed. */
    addSample({ serverTime, sentAt }) {
      const roundTripMs = phoneClock.now() - sentAt;
      const sampleOffsetMs = Math.round(
        serverTime + 500 - (sentAt + roundTripMs / 2),
      );
      const isSignificant =
        roundTripMs >= 0 &&
        roundTripMs <= MAX_ROUND_TRIP_MS &&
        Math.abs(sampleOffsetMs - offsetMs) > MIN_OFFSET_CHANGE_MS;
      if (isSignificant) {
        offsetMs = sampleOffsetMs;
      }
      return isSignificant;
    },
  };
}
