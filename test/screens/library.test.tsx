import { screen } from '@testing-library/react-native';

import { buildActivity, buildPlanItem, buildPlannedDay, buildSession } from '../builders';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  confirmDeletion,
  enterText,
  openTab,
  pressButton,
  selectRadio,
} from '../userActions';

const CUSTOM_ACTIVITY = buildActivity({
  id: 'custom',
  title: 'Call Zoë',
  steps: ['One', 'Two', 'Three'],
});

describe('search', () => {
  it.each([
    ['ZOE', '1 activity'],
    ['knitting', 'No activities match'],
  ])('answers the query %j with %j', async (query, expectedText) => {
    await renderApp({ initialUrl: '/activities', collections: { activities: [CUSTOM_ACTIVITY] } });

    await enterText('Search activities', query);
    await advanceTime(500);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Add to today', () => {
  it('appends the activity to an existing plan', async () => {
    const { loadCollections } = await renderApp({
      initialUrl: '/activities/joy-doodle',
      collections: buildPlannedDay(),
    });

    await pressButton('Add to today');

    expect((await loadCollections()).plans[0].items).toMatchObject([
      { activityId: 'mind-watch-sky' },
      { activityId: 'joy-doodle', isUserAdded: true },
    ]);
  });

  it('adds no duplicate of an open item', async () => {
    const { loadCollections } = await renderApp({
      initialUrl: '/activities/mind-watch-sky',
      collections: buildPlannedDay(),
    });

    await pressButton('Add to today');

    expect((await loadCollections()).plans[0].items).toHaveLength(1);
  });

  it('goes through the check-in when there is no plan', async () => {
    await renderApp({ initialUrl: '/activities/joy-table-game' });

    await pressButton('Add to today');
    await selectRadio(/1 of 5/);
    await pressButton('Show my plan');

    expect(screen.getByRole('button', { name: 'Start Play a table game' })).toBeOnTheScreen();
  });
});

describe('starter activity', () => {
  it('has no Edit or Delete', async () => {
    await renderApp({ initialUrl: '/activities/joy-doodle' });

    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  it.each([
    [['Hide from suggestions'], ['joy-doodle']],
    [['Hide from suggestions', 'Show in suggestions'], []],
  ])('after %j has the hidden ids %j', async (buttonNames, expectedIds) => {
    const { loadCollections } = await renderApp({ initialUrl: '/activities/joy-doodle' });

    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expect((await loadCollections()).settings.hiddenActivityIds).toEqual(expectedIds);
  });
});

describe('editor', () => {
  function renderEditor() {
    return renderApp({
      initialUrl: '/activities/edit?id=custom',
      collections: { activities: [CUSTOM_ACTIVITY] },
    });
  }

  it('stores every field', async () => {
    const { loadCollections } = await renderEditor();

    await enterText('Title', ' Read aloud ');
    await selectRadio('Mind');
    await selectRadio('Medium');
    await enterText('Minutes', '25');
    await selectRadio('Book');
    await enterText('Step 2', 'Second');
    await pressButton('Save activity');

    expect((await loadCollections()).activities).toMatchObject([
      {
        id: 'custom',
        title: 'Read aloud',
        category: 'mind',
        energyLevel: 'medium',
        minutes: 25,
        icon: 'book',
        steps: ['One', 'Second', 'Three'],
      },
    ]);
  });

  it.each([
    ['Remove step 2', ['One', 'Three']],
    ['Add a step', ['One', 'Two', 'Three']],
  ])('stores only the non-blank steps after "%s"', async (buttonName, expectedSteps) => {
    const { loadCollections } = await renderEditor();

    await pressButton(buttonName);
    await pressButton('Save activity');

    expect((await loadCollections()).activities[0].steps).toEqual(expectedSteps);
  });

  it('offers no eleventh step', async () => {
    await renderApp({
      initialUrl: '/activities/edit?id=full',
      collections: { activities: [buildActivity({ id: 'full', steps: Array(10).fill('Step') })] },
    });

    expect(screen.queryByRole('button', { name: 'Add a step' })).toBeNull();
  });

  it.each([
    { label: 'Title', text: 'a'.repeat(61), expectedError: 'Use up to 60 characters' },
    { label: 'Minutes', text: '121', expectedError: 'Enter a whole number from 1 to 120' },
    { label: 'Step 1', text: 'a'.repeat(201), expectedError: 'Use up to 200 characters' },
  ])(
    'shows an inline error when $label is over its limit',
    async ({ label, text, expectedError }) => {
      await renderEditor();

      await enterText(label, text);
      await pressButton('Save activity');

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
    },
  );
});

describe('deleting a custom activity', () => {
  async function deleteCustomActivity() {
    const items = ['done', 'suggested'].map((state) =>
      buildPlanItem({ activityId: 'custom', state }),
    );
    const collections = {
      ...buildPlannedDay({ items }),
      activities: [CUSTOM_ACTIVITY],
      sessions: [buildSession({ activityId: 'custom' })],
    };
    const app = await renderApp({ initialUrl: '/activities/custom', collections });
    await pressButton('Delete activity');
    await confirmDeletion();
    return app;
  }

  it("removes only its unstarted items from today's plan", async () => {
    const { loadCollections } = await deleteCustomActivity();

    expect((await loadCollections()).plans[0].items).toMatchObject([{ state: 'done' }]);
  });

  it('labels its sessions "(deleted activity)"', async () => {
    await deleteCustomActivity();

    await openTab('History');

    expect(screen.getByRole('button', { name: /^\(deleted activity\), Done/ })).toBeOnTheScreen();
  });
});
