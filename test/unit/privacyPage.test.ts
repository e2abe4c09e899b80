import { readFileSync } from 'node:fs';

import { ACTION_EVENT_NAMES, SCREEN_EVENT_NAMES } from '@/lib/analytics/eventNames';

it('lists every analytics event on the privacy page', () => {
  const privacyPage = readFileSync('docs/privacy.md', 'utf8');

  expect(
    [...SCREEN_EVENT_NAMES, ...ACTION_EVENT_NAMES].filter(
      (name) => !privacyPage.includes(`\`${name}\``),
    ),
  ).toEqual([]);
});
