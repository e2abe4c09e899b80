import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '@/components/device/AndroidDatePicker';
import { IosDatePicker } from '@/components/device/IosDatePicker';

import { buildSettings } from '../builders';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

async function openPicker(DatePicker, settings) {
  const app = await renderApp({
    initialUrl: '/monitor/treatment-days',
    collections: { settings: buildSettings(settings) },
    serviceOverrides: { DatePicker },
  });
  await pressButton('Mark an earlier day');
  return app;
}

describe('Android', () => {
  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('allows all of today and nothing later', async () => {
    await openPicker(AndroidDatePicker);

    expect(getDialogOptions().maximumDate).toEqual(new Date('2027-03-09T23:59:59.999'));
  });

  it('selects the local date', async () => {
    const { loadCollections } = await openPicker(AndroidDatePicker);

    await act(async () => getDialogOptions().onValueChange({}, new Date('2027-03-03T00:00')));

    expect((await loadCollections()).treatmentDates).toEqual(['2027-03-03']);
  });

  it.each(['onDismiss', 'onError'])('opens again after %s', async (callbackName) => {
    await openPicker(AndroidDatePicker);

    await act(async () => getDialogOptions()[callbackName]());
    await pressButton('Mark an earlier day');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });
});

describe('iOS', () => {
  function getCalendarProps() {
    return screen.UNSAFE_getByType(DateTimePicker).props;
  }

  it('follows the chosen appearance', async () => {
    await openPicker(IosDatePicker, { appearance: 'dark' });

    expect(getCalendarProps().themeVariant).toBe('dark');
  });

  it.each([
    ['Choose', ['2027-03-03']],
    ['Cancel', []],
  ])('after a day is tapped, %s stores %j', async (buttonName, expectedDates) => {
    const { loadCollections } = await openPicker(IosDatePicker);

    await act(async () => getCalendarProps().onValueChange({}, new Date('2027-03-03T00:00')));
    await pressButton(buttonName);

    expect((await loadCollections()).treatmentDates).toEqual(expectedDates);
  });
});
