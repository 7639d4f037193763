// What a user does on a screen. A name is the control's accessibility label, or a RegExp for it.
import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {advanceTime} from '~test/renderApp';

// Long enough for a sheet to close, and for the next tap not to count as a double tap.
const ACTION_INTERVAL_MS = 400;

const user = userEvent.setup();

export const getButton = name => screen.getByRole('button', {name});

export const getHeading = name => screen.getByRole('heading', {name});

/** Fails on a control that stays disabled. */
export const pressControl = async (role, name) => {
  const control = screen.getByRole(role, {name});
  // A confirmation or status button stays disabled while a tap could be the second of a double tap.
  if (control.props.accessibilityState?.disabled) {
    await advanceTime(ACTION_INTERVAL_MS);
  }
  expect(control).toBeEnabled();
  await user.press(control);
  await advanceTime(ACTION_INTERVAL_MS);
};

export const pressButton = name => pressControl('button', name);

export const pressButtons = async (...names) => {
  for (const name of names) {
    await pressButton(name);
  }
};

export const selectMenuItem = label => pressButtons('More actions', label);

export const openTab = name => pressControl('tab', name);

/** Replaces the text of the field. */
export const fillField = (label, text) => user.paste(screen.getByLabelText(label), text);

export const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
};

export const selectOption = async (label, value) => {
  await pressButton(new RegExp(`^${label}`));
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  await pressButton('Done');
};

/** Applies from the next render, and lasts until the next call. */
export const setKeyboardVisible = isVisible =>
  useKeyboardState.mockImplementation(selector => selector({isVisible}));

/** Opens the row of the Settings tab that has this title. */
export const openSetting = async title => {
  await openTab('Settings');
  await pressButton(title);
};
