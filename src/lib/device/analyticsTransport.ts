import type { AnalyticsTransport } from '../analytics/analytics';

const REQUEST_TIMEOUT_MS = 3000;

/** Posts each event to `url`, dropping it on any failure. Sends nothing when `url` is unset. */
export function createHttpAnalyticsTransport(url: string | undefined): AnalyticsTransport {
  return {
    sendEvent: (event) => {
      if (!url) {
        return;
      }
      fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(event),
        // A cookie would be an identifier.
        credentials: 'omit',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      }).catch(() => {});
    },
  };
}
