export function createFakeAnalytics() {
  const events = [];
  return { events, sendEvent: (event) => events.push(event) };
}
