import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBaseline,
  buildMonitorEntry,
  buildPlannedDay,
  buildReflection,
  buildSession,
} from '../builders';
import { renderApp } from '../renderApp';
import { confirmDeletion, enterText, pickDate, pressButton, toggleCheckbox } from '../userActions';

const COLLECTIONS = {
  ...buildPlannedDay(),
  sessions: [buildSession({ endedAt: '2027-03-09T08:10:00.000Z' })],
  monitorEntries: [
    buildMonitorEntry({ notes: 'Queasy until lunch', updatedAt: '2027-03-09T08:20:00.000Z' }),
  ],
  reflections: [buildReflection({ createdAt: '2027-03-09T08:30:00.000Z' })],
  baseline: buildBaseline(),
};

function renderHistory() {
  return renderApp({ initialUrl: '/history', collections: COLLECTIONS });
}

function listRowTitles() {
  return screen
    .getAllByText(/^(Reflection · Calm|Monitor entry|Watch the sky|Plan|Check-in|Baseline)$/)
    .map((title) => title.props.children);
}

it('lists every record type, newest first', async () => {
  await renderHistory();

  expect(listRowTitles()).toEqual([
    'Reflection · Calm',
    'Monitor entry',
    'Watch the sky',
    'Plan',
    'Check-in',
    'Baseline',
  ]);
});

it('combines several type filters', async () => {
  await renderHistory();

  await toggleCheckbox('Plans');
  await toggleCheckbox('Monitor');

  expect(listRowTitles()).toEqual(['Monitor entry', 'Plan', 'Baseline']);
});

it('shows "No records yet" without records', async () => {
  await renderApp({ initialUrl: '/history' });

  expect(screen.getByText('No records yet')).toBeOnTheScreen();
});

it('shows "Nothing matches these filters" when filters exclude every record', async () => {
  await renderHistory();

  await pickDate(/^Any date/, '2027-01-01');

  expect(screen.getByText('Nothing matches these filters')).toBeOnTheScreen();
});

it.each([
  [/^Check-in,/, 'A little · 2 of 5'],
  [/^Plan,/, 'Watch the sky'],
  [/^Watch the sky,/, '5 min'],
  [/^Reflection/, 'A slow day'],
  [/^Monitor entry/, 'Queasy until lunch'],
  [/^Baseline/, 'Recorded 16 Feb 2027'],
])('opens the details of the row %s', async (rowName, expectedText) => {
  await renderHistory();

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [/^Check-in,/, { checkIns: [], plans: [] }],
  [/^Plan,/, { checkIns: [], plans: [] }],
  [/^Watch the sky,/, { sessions: [] }],
  [/^Reflection/, { reflections: [] }],
  [/^Monitor entry/, { monitorEntries: [] }],
])('deleting the row %s changes only %j', async (rowName, expectedChanges) => {
  const { loadCollections } = await renderHistory();
  await pressButton(rowName);

  await pressButton(/^Delete/);
  await confirmDeletion();

  expect(await loadCollections()).toMatchObject({ ...COLLECTIONS, ...expectedChanges });
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { loadCollections } = await renderHistory();
  await pressButton(/^Reflection/);

  await pressButton('Delete reflection');
  await pressButton('Cancel');

  expect(await loadCollections()).toMatchObject(COLLECTIONS);
});

it('ignores Cancel while a deletion is being stored', async () => {
  const { services } = await renderHistory();
  await pressButton(/^Reflection/);
  await pressButton('Delete reflection');
  services.storage.faults.delayMs = 5000;
  await confirmDeletion();

  // `pressButton` would advance the clock past the delay that disables Cancel.
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Delete this reflection?')).toBeOnTheScreen();
});

it('offers no Delete for the baseline', async () => {
  await renderHistory();

  await pressButton(/^Baseline/);

  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

it('shows an edited reflection on return to the list', async () => {
  await renderHistory();
  await pressButton(/^Reflection/);

  await pressButton('Edit');
  await enterText('Anything you want to write down', 'A quiet day');
  await pressButton('Save reflection');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Reflection/ })).toHaveAccessibleName(
    'Reflection · Calm, A quiet day',
  );
});
