import type { AnalyticsTransport } from '../analytics/analytics';

const REQUEST_TIMEOUT_MS = 3000;

/** Posts each event to `url`, dropping it on any failure. Sends nothing when `url` is unset. */
export function createHttpAnalyticsTransport(url: string | undefined): AnalyticsTransport {
  return {
    sendEvent: (event) => {
      if (!url) {
        return;
      }
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(event),
        // A cookie would be an identifier.
        credentials: 'omit',
        signal: controller.signal,
      })
        .catch(() => {})
        .finally(() => clearTimeout(timeoutId));
    },
  };
}
