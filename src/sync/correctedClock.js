// The Date header has whole seconds, so smaller offsets and slower replies say nothing reliable.
const MIN_OFFSET_CHANGE_MS = 3000;
const MAX_ROUND_TRIP_MS = 5000;

/** The phone's clock, corrected by the last offset seen from the server. */
export function createCorrectedClock(phoneClock, initialOffsetMs) {
  let offsetMs = initialOffsetMs;
  let lastServerTime = 0;
  return {
    now: () => phoneClock.now() + offsetMs,
    getOffset: () => offsetMs,

    /** Never ahead of the server, whatever happens to the phone's clock. 0 before the first reply. */
    getLastServerTime: () => lastServerTime,

    /** Takes the server time of a reply that has just arrived. Returns whether the offset changed. */
    addSample({ serverTime, sentAt }) {
      lastServerTime = serverTime || lastServerTime;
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
