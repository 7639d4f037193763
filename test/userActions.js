// What a user does on a screen. A name is the control's accessibility label, or a RegExp for it.
import {screen, userEvent} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

// Long enough for a sheet to close, and for the next tap not to count as a double tap.
const ACTION_INTERVAL_MS = 400;

const user = userEvent.setup();

export const pressControl = async (role, name) => {
  const control = screen.getByRole(role, {name});
  // A confirmation or status button stays disabled while a tap could be the second of a double tap.
  if (control.props.accessibilityState?.disabled) {
    await advanceTime(ACTION_INTERVAL_MS);
  }
  await user.press(control);
  await advanceTime(ACTION_INTERVAL_MS);
};

export const pressButton = name => pressControl('button', name);

export const openTab = name => pressControl('tab', name);

/** Replaces the text of the field. */
export const fillField = (label, text) => user.paste(screen.getByLabelText(label), text);

/** Opens the row of the Settings tab that has this title. */
export const openSetting = async title => {
  await openTab('Settings');
  await pressButton(title);
};
