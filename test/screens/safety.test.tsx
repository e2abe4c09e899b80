import { screen } from '@testing-library/react-native';

import { buildTimer } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

const careContact = { name: 'Ward 4', phoneNumber: '+44 (0)20 7946-0123' };

it.each(['/', '/monitor', '/timer', '/settings'])(
  'calls the contact in two taps from %s',
  async (initialUrl) => {
    const { services } = await renderApp({
      initialUrl,
      collections: { careContact, timer: buildTimer() },
    });

    await pressButton(/^Safety/);
    await pressButton('Call Ward 4');

    expect(services.dialer.dialNumber).toHaveBeenCalledWith('+442079460123');
  },
);

it('shows the safety text without a contact', async () => {
  await renderApp();

  await pressButton('Safety');

  expect(
    screen.getByText('Contact your care team. In an emergency, call emergency services.'),
  ).toBeOnTheScreen();
});

it('says so when the device cannot call', async () => {
  const { services } = await renderApp({ collections: { careContact } });
  services.dialer.dialNumber.mockRejectedValue(new Error('Injected failure'));

  await pressButton('Safety');
  await pressButton('Call Ward 4');

  expect(screen.getByText(/^The call didn't start/)).toBeOnTheScreen();
});

describe('saving a contact', () => {
  async function saveContact() {
    const app = await renderApp();
    await pressButton('Safety');
    await pressButton('Add someone to call');
    await enterText('Name', careContact.name);
    await enterText('Phone number', careContact.phoneNumber);
    await pressButton('Save number');
    return app;
  }

  it('shows the number as it was typed', async () => {
    await saveContact();

    await pressButton('Safety');

    expect(screen.getByText('+44 (0)20 7946-0123')).toBeOnTheScreen();
  });

  it('sends no analytics event of its own', async () => {
    const { services } = await saveContact();

    expect(services.analytics.events.map((event) => event.name)).toEqual([
      'screen_today',
      'screen_today',
    ]);
  });
});
