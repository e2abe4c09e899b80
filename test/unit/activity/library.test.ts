import { listActivities } from '@/lib/activity/catalog';
import { buildLibrary, filterLibrary } from '@/lib/activity/library';

import { buildActivity } from '../../builders';

it.each(['zoe', 'ZOË', 'zoe\u0308', ' cafe  zoe ', 'zoe’s'])(
  'finds "Zoë\'s café" by the query %j',
  (query) => {
    const library = buildLibrary(listActivities([buildActivity({ title: "Zoë's café" })]), []);

    expect(filterLibrary(library, { query, categories: [], energyLevels: [] })).toMatchObject([
      { activity: { title: "Zoë's café" } },
    ]);
  },
);

it('keeps a hidden starter as the last of 52 items', () => {
  expect(buildLibrary(listActivities([]), ['joy-doodle'])[51]).toMatchObject({
    activity: { id: 'joy-doodle' },
    isHidden: true,
  });
});
