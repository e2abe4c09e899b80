import { screen } from '@testing-library/react-native';

import { renderWithMinimalBackup } from '../backupFiles';
import { buildBaseline, buildReflection } from '../builders';
import { renderApp } from '../renderApp';
import { advanceTime, pressButton, selectRadio } from '../userActions';

function renderSummary(collections) {
  return renderApp({
    initialUrl: '/monitor/summary',
    collections: { baseline: buildBaseline(), ...collections },
  });
}

async function shareDocument(services) {
  await pressButton('Share PDF');
  return services.printer.sharePdf.mock.lastCall[0];
}

it.each([
  '3 Mar – 9 Mar 2027',
  '5 of 7 days recorded',
  'Baseline: 16 Feb 2027',
  'Days missing: 5 Mar, 7 Mar',
  'Average 2.2',
  'Highest 3 on 4 Mar and 1 other day',
])('shows "%s" for the minimal backup', async (expectedText) => {
  await renderWithMinimalBackup('/monitor/summary');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers no treatment range before a day is marked', async () => {
  await renderSummary();

  expect(screen.queryByRole('radio', { name: /treatment|cycle/ })).toBeNull();
});

it('names the PDF after the selected range', async () => {
  const { services } = await renderSummary({ treatmentDates: ['2027-02-20'] });

  await selectRadio('Since last treatment');

  expect((await shareDocument(services)).fileName).toBe(
    'Andante-summary-2027-02-20-to-2027-03-09.pdf',
  );
});

it('includes the appointment questions in the PDF', async () => {
  const { services } = await renderSummary({
    questions: [{ id: 'question', text: 'Can I travel?' }],
  });

  expect((await shareDocument(services)).html).toContain('Can I travel?');
});

it('leaves reflections out of the PDF', async () => {
  const { services } = await renderSummary({
    reflections: [buildReflection({ text: 'Only for me' })],
  });

  expect((await shareDocument(services)).html).not.toContain('Only for me');
});

describe('while the PDF is being shared', () => {
  async function startSharing() {
    const { services } = await renderSummary();
    services.printer.sharePdf.mockReturnValue(new Promise(() => {}));
    await pressButton('Share PDF');
    await advanceTime(250);
  }

  it('marks Share PDF as busy', async () => {
    await startSharing();

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeBusy();
  });

  it('disables Print', async () => {
    await startSharing();

    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });
});

it('says when printing is cancelled', async () => {
  const { services } = await renderSummary();
  services.printer.printDocument.mockResolvedValue('cancelled');

  await pressButton('Print');

  expect(screen.getByText('Printing cancelled')).toBeOnTheScreen();
});

it.each([
  ['Share PDF', 'sharePdf', /^The PDF couldn't be shared/],
  ['Print', 'printDocument', /^The summary couldn't be printed/],
])('reports a failure of %s', async (buttonName, methodName, expectedMessage) => {
  const { services } = await renderSummary();
  services.printer[methodName].mockRejectedValue(new Error('Injected failure'));

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
