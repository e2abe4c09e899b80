import type { AnalyticsEventName } from './eventNames';
import { waitForNextFrame } from '../frames';
import type { AppSettings } from '../settings/schema';

type AnalyticsEvent = { name: AnalyticsEventName; timestamp: string };

export type AnalyticsTransport = {
  /** Returns immediately and never throws. */
  sendEvent: (event: AnalyticsEvent) => void;
};

export type Analytics = { track: (name: AnalyticsEventName) => void };

type Dependencies = {
  transport: AnalyticsTransport;
  getNow: () => Date;
  getSettings: () => AppSettings;
};

/** Drops events while the toggle is off, and before setup has shown the toggle. */
export function createAnalytics({ transport, getNow, getSettings }: Dependencies): Analytics {
  return {
    track: (name) => {
      const { analyticsEnabled, hasSeenSetup } = getSettings();
      if (analyticsEnabled && hasSeenSetup) {
        const event = { name, timestamp: getNow().toISOString() };
        // Starting a request must not delay the frame that responds to a tap.
        waitForNextFrame().then(() => transport.sendEvent(event));
      }
    },
  };
}
