import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createAnalytics } from '@/lib/analytics/analytics';
import { createHttpAnalyticsTransport } from '@/lib/device/analyticsTransport';
import { waitForNextFrame } from '@/lib/frames';

import { buildSettings } from '../builders';

let server;
let serverUrl;

beforeEach(async () => {
  // The preset replaces fetch with one that needs a native module.
  global.fetch = jest.fn(nodeFetch);
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}/events`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function trackEvent(name, { url = serverUrl, ...settings } = {}) {
  const analytics = createAnalytics({
    transport: createHttpAnalyticsTransport(url),
    getNow: () => new Date('2027-03-09T08:41:00Z'),
    getSettings: () => buildSettings(settings),
  });
  analytics.track(name);
  return waitForNextFrame();
}

/** Never responds, like a server that hangs. */
async function receivePayload() {
  const [request] = await once(server, 'request');
  return json(request);
}

it('posts exactly a name and a timestamp', async () => {
  trackEvent('screen_today');

  expect(await receivePayload()).toEqual({
    name: 'screen_today',
    timestamp: '2027-03-09T08:41:00.000Z',
  });
});

it.each([{ analyticsEnabled: false }, { hasSeenSetup: false }, { url: '' }])(
  'sends nothing with %j',
  async (options) => {
    await trackEvent('screen_today', options);

    expect(fetch).not.toHaveBeenCalled();
  },
);

it('sends the next event while an earlier request is unanswered', async () => {
  trackEvent('screen_today');
  await receivePayload();

  trackEvent('screen_plan');

  expect(await receivePayload()).toMatchObject({ name: 'screen_plan' });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(false);
});

it('aborts an unanswered request', async () => {
  await trackEvent('screen_today');

  await expect(fetch.mock.results[0].value).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('drops an event without a retry when the connection is refused', async () => {
  await once(server.close(), 'close');

  await trackEvent('screen_today');

  await expect(fetch.mock.results[0].value).rejects.toMatchObject({
    cause: { code: 'ECONNREFUSED' },
  });
  expect(fetch).toHaveBeenCalledTimes(1);
});
