import { screen } from '@testing-library/react-native';

import { buildActivity } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, pressButton, toggleCheckbox } from '../userActions';

describe('5. library', () => {
  it('lists only low-energy Joy activities under those two filters', async () => {
    await renderApp({ initialUrl: '/activities' });

    await toggleCheckbox('Joy');
    await toggleCheckbox('Low energy');

    expect(screen.getByText('7 activities')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Joy · \d+ min · Low$/)).toHaveLength(7);
  });

  it('counts the 52 starters plus custom activities', async () => {
    await renderApp({ initialUrl: '/activities', collections: { activities: [buildActivity()] } });

    expect(screen.getByText('53 activities')).toBeOnTheScreen();
  });
});

describe('6. activity editor', () => {
  it.each(['', '   '])('shows "Title required" for the title %j', async (title) => {
    await renderApp({ initialUrl: '/activities/new' });

    await enterText('Title', title);
    await pressButton('Save activity');

    expect(screen.getByText('Title required')).toBeOnTheScreen();
  });

  it('adds a valid activity to the library', async () => {
    await renderApp({ initialUrl: '/activities' });

    await pressButton('New activity');
    await enterText('Title', 'Feed the birds');
    await pressButton('Save activity');

    expect(screen.getByRole('button', { name: /^Feed the birds/ })).toBeOnTheScreen();
  });
});
