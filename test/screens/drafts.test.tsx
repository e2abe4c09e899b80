import { screen } from '@testing-library/react-native';

import { buildActivity, buildBaseline, buildReflection } from '../builders';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  enterText,
  openLink,
  pressButton,
  resumeAppAt,
  selectRadio,
} from '../userActions';

describe.each([
  { url: '/reflection', radio: 'Calm', field: 'Anything you want to write down' },
  { url: '/monitor/entry', radio: /^Pain, 2/, field: 'Notes' },
  { url: '/monitor/baseline', radio: /^Pain, 2/, field: 'Notes' },
  { url: '/activities/new', radio: 'Mind', field: 'Title' },
])('unsaved input in $url', ({ url, radio, field }) => {
  async function fillForm() {
    const app = await renderApp({ initialUrl: url, collections: { baseline: buildBaseline() } });
    await selectRadio(radio);
    await enterText(field, 'Half a thought');
    return app;
  }

  function expectInputPresent() {
    expect(screen.getByRole('radio', { name: radio })).toBeChecked();
    expect(screen.getByLabelText(field)).toHaveDisplayValue('Half a thought');
  }

  it('survives Back', async () => {
    await fillForm();

    await pressButton('Back');
    await openLink(url);

    expectInputPresent();
  });

  it('survives process death in the foreground', async () => {
    const { restartApp } = await fillForm();

    await advanceTime(500);
    await restartApp({ initialUrl: url });

    expectInputPresent();
  });

  it('survives process death straight after an interruption', async () => {
    const { services, restartApp } = await fillForm();

    await resumeAppAt(services, Date.now());
    await restartApp({ initialUrl: url });

    expectInputPresent();
  });

  describe('when saving fails', () => {
    async function saveWithWriteFailure() {
      const app = await fillForm();
      jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
      await pressButton(/^Save /);
      return app;
    }

    it('is reported as not saved', async () => {
      await saveWithWriteFailure();

      expect(screen.getByText(/^That wasn't saved/)).toBeOnTheScreen();
    });

    it('stays in the open form', async () => {
      await saveWithWriteFailure();

      expectInputPresent();
    });

    it('survives process death', async () => {
      const { restartApp } = await saveWithWriteFailure();

      await restartApp({ initialUrl: url });

      expectInputPresent();
    });
  });

  describe('after Discard', () => {
    async function discardDraft() {
      const app = await fillForm();
      await pressButton('Back');
      await openLink(url);
      await pressButton('Discard draft');
      await advanceTime(500);
      return app;
    }

    it('is removed from the form', async () => {
      await discardDraft();

      expect(screen.getByLabelText(field)).toHaveDisplayValue('');
      expect(screen.getByRole('radio', { name: radio })).not.toBeChecked();
    });

    it('is removed from storage', async () => {
      const { loadCollections } = await discardDraft();

      expect((await loadCollections()).drafts).toEqual([]);
    });
  });

  it.each([0, 500])('leaves no draft when saved after %d ms', async (delayMs) => {
    const { loadCollections } = await fillForm();
    await advanceTime(delayMs);

    await pressButton(/^Save /);
    await advanceTime(5000);

    expect((await loadCollections()).drafts).toEqual([]);
  });
});

it('saves a reflection drafted before midnight to its own date', async () => {
  const { restartApp } = await renderApp({ initialUrl: '/reflection', now: '2027-03-09T23:58' });
  await selectRadio('Hard');
  await advanceTime(500);

  const { loadCollections } = await restartApp({
    initialUrl: '/reflection',
    now: '2027-03-10T08:00',
  });
  await pressButton('Save reflection');

  expect((await loadCollections()).reflections).toMatchObject([
    { date: '2027-03-09', feeling: 'hard' },
  ]);
});

it("links to yesterday's unsaved entry from the Monitor tab", async () => {
  const { restartApp } = await renderApp({
    initialUrl: '/monitor/entry',
    collections: { baseline: buildBaseline() },
  });
  await selectRadio(/^Pain, 2/);
  await advanceTime(500);
  await restartApp({ initialUrl: '/monitor', now: '2027-03-10T08:00' });

  await pressButton('Draft entry, not saved yet, Tuesday 9 March');

  expect(screen.getByRole('radio', { name: /^Pain, 2/ })).toBeChecked();
});

it.each([
  ['/activities/edit?id=saved', 'Title'],
  ['/reflection?id=saved', 'Anything you want to write down'],
  ['/monitor/question', 'What would you like to ask?'],
  ['/monitor/question?id=saved', 'What would you like to ask?'],
  ['/settings/contact', 'Name'],
])('deletes the stored draft of %s on saving', async (initialUrl, fieldLabel) => {
  const collections = {
    activities: [buildActivity({ id: 'saved' })],
    reflections: [buildReflection({ id: 'saved' })],
    questions: [{ id: 'saved', text: 'Can I travel?' }],
    careContact: { name: 'Ward 4', phoneNumber: '111' },
  };
  const { loadCollections } = await renderApp({ initialUrl, collections });
  await enterText(fieldLabel, 'Changed');
  await advanceTime(500);

  await pressButton(/^Save /);
  await advanceTime(5000);

  expect((await loadCollections()).drafts).toEqual([]);
});
