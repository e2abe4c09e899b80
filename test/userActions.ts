import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';

const FRAME_DURATION_MS = 17;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function advanceOneFrame() {
  return advanceTime(FRAME_DURATION_MS);
}

export async function pressControl(role, name, container = screen) {
  await userEvent.press(container.getByRole(role, { name }));
  await advanceTime(0);
  await advanceOneFrame();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectRadio(name) {
  return pressControl('radio', name);
}

export function selectRadioInGroup(groupLabel, name) {
  return pressControl('radio', name, within(screen.getByLabelText(groupLabel)));
}

export function toggleCheckbox(name) {
  return pressControl('checkbox', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Presses twice before the first press has been rendered or stored. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Presses the button `name` and selects `date` in the picker that it opens. */
export async function pickDate(name, date) {
  await pressButton(name);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Date picker'), date));
  await advanceTime(0);
}

export async function openLink(url) {
  await act(async () => router.navigate(url));
}

/**
 * Moves to the background, sets the clock to the local time `now` without running timeouts, and
 * returns.
 */
export async function resumeAppAt(services, now) {
  await act(async () => services.lifecycle.emitChange());
  jest.setSystemTime(new Date(now));
  await act(async () => services.lifecycle.emitChange());
}

export async function checkInWithEnergy(energy) {
  await pressButton(/^(Check in|Update check-in)$/);
  await selectRadio(new RegExp(`${energy} of 5`));
  await pressButton('Show my plan');
}

export async function deleteAllData(confirmationText = 'DELETE') {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', confirmationText);
  await pressButton('Delete all');
}

export function confirmDeletion() {
  return pressControl('button', 'Delete', within(screen.getByLabelText(/^Delete this /)));
}
