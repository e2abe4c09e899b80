import { screen } from '@testing-library/react-native';

import { ITEM_LABELS } from '@/lib/monitor/labels';

import { buildBaseline, buildMonitorEntry } from '../builders';
import { renderApp } from '../renderApp';
import { advanceTime, enterText, pickDate, pressButton, selectRadio } from '../userActions';

const MONDAY_ENTRY = buildMonitorEntry({
  date: '2027-03-08',
  ratings: { fatigue: 3, pain: 1 },
  notes: 'Monday',
});

async function renderEntryForm(monitorEntries = [], options = {}) {
  const app = await renderApp({
    collections: { baseline: buildBaseline(), monitorEntries },
    ...options,
  });
  await pressButton(/^(Log|Edit) today$/);
  return app;
}

it('saves a full entry in 14 taps from Today', async () => {
  const { loadCollections } = await renderEntryForm();

  for (const itemLabel of Object.values(ITEM_LABELS)) {
    await selectRadio(new RegExp(`^${itemLabel}, 2`));
  }
  await pressButton('Save entry');

  expect(Object.values((await loadCollections()).monitorEntries[0].ratings)).toEqual(
    Array(12).fill(2),
  );
});

it('starts with no rating selected, whatever was logged before', async () => {
  await renderEntryForm([MONDAY_ENTRY]);

  expect(screen.getAllByText('Not rated')).toHaveLength(12);
});

it('clears a rating on a second tap', async () => {
  await renderEntryForm();

  await selectRadio(/^Pain, 2/);
  await selectRadio(/^Pain, 2/);

  expect(screen.getAllByText('Not rated')).toHaveLength(12);
});

it.each([1, 3.571])(
  'exposes the item, value, word and state of a rating at font scale %d',
  async (fontScale) => {
    await renderEntryForm([], { fontScale });

    await selectRadio(/^Nausea, 3/);

    expect(screen.getByRole('radio', { name: 'Nausea, 3, Very queasy' })).toBeChecked();
  },
);

it('rejects an entry with neither a rating nor a note', async () => {
  await renderEntryForm();

  await pressButton('Save entry');

  expect(screen.getByText('Add a rating or a note first.')).toBeOnTheScreen();
});

it('stores null for every item of a note-only entry', async () => {
  const { loadCollections } = await renderEntryForm();

  await enterText('Notes', 'Too tired to rate');
  await pressButton('Save entry');

  expect(Object.values((await loadCollections()).monitorEntries[0].ratings)).toEqual(
    Array(12).fill(null),
  );
});

it('rejects a note of 1,001 characters', async () => {
  await renderEntryForm();

  await enterText('Notes', 'a'.repeat(1001));
  await pressButton('Save entry');

  expect(screen.getByText('Use up to 1,000 characters')).toBeOnTheScreen();
});

describe('date', () => {
  it("edits the selected day's entry without the answers from another day", async () => {
    const { loadCollections } = await renderEntryForm([MONDAY_ENTRY]);
    await selectRadio(/^Nausea, 4/);

    await selectRadio(/^Monday 8 March/);
    await selectRadio(/^Pain, 2/);
    await pressButton('Save entry');

    expect((await loadCollections()).monitorEntries).toMatchObject([
      { id: MONDAY_ENTRY.id, date: '2027-03-08', ratings: { fatigue: 3, nausea: null, pain: 2 } },
    ]);
  });

  it('saves to a day chosen in the picker', async () => {
    const { loadCollections } = await renderEntryForm();

    await pickDate('Choose a day', '2027-01-20');
    await selectRadio(/^Pain, 2/);
    await pressButton('Save entry');

    expect((await loadCollections()).monitorEntries).toMatchObject([{ date: '2027-01-20' }]);
  });

  it('rejects a future day from the picker', async () => {
    await renderEntryForm();

    await pickDate('Choose a day', '2027-03-10');

    expect(screen.getByRole('heading', { name: 'Tuesday 9 March' })).toBeOnTheScreen();
  });

  it.each(['2027-03-10', '2027-02-31', 'tomorrow'])(
    'opens today for a link to %s',
    async (date) => {
      await renderApp({
        initialUrl: `/monitor/entry?date=${date}`,
        collections: { baseline: buildBaseline() },
      });

      expect(screen.getByRole('heading', { name: 'Tuesday 9 March' })).toBeOnTheScreen();
    },
  );
});

describe('quick entry', () => {
  it('copies the last ratings, without the note, in three taps from Today', async () => {
    const { loadCollections } = await renderEntryForm([MONDAY_ENTRY]);

    await pressButton('Same as last entry (8 Mar)');
    await pressButton('Save entry');

    expect((await loadCollections()).monitorEntries[1]).toMatchObject({
      date: '2027-03-09',
      ratings: MONDAY_ENTRY.ratings,
      notes: '',
    });
  });

  it('marks only the unrated items as none', async () => {
    const { loadCollections } = await renderEntryForm();
    await selectRadio(/^Fatigue, 3/);

    await pressButton('Mark the rest as none');
    await pressButton('Save entry');

    expect(Object.values((await loadCollections()).monitorEntries[0].ratings)).toEqual([
      3,
      ...Array(11).fill(0),
    ]);
  });

  describe.each(['Same as last entry (8 Mar)', 'Mark the rest as none'])('%s', (buttonName) => {
    it('saves no entry by itself', async () => {
      const { loadCollections } = await renderEntryForm([MONDAY_ENTRY]);

      await pressButton(buttonName);
      await advanceTime(5000);

      expect((await loadCollections()).monitorEntries).toEqual([MONDAY_ENTRY]);
    });

    it('can be undone', async () => {
      await renderEntryForm([MONDAY_ENTRY]);

      await pressButton(buttonName);
      await pressButton('Undo');

      expect(screen.getAllByText('Not rated')).toHaveLength(12);
    });
  });
});
