import {act, fireEvent, render, screen} from '@testing-library/react-native';
import Touchable from './Touchable';

beforeEach(() => {
  jest.useFakeTimers();
});

const pressTwice = async intervalMs => {
  fireEvent.press(screen.getByLabelText('Save'));
  await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  fireEvent.press(screen.getByLabelText('Save'));
};

test('acts once on a double tap', async () => {
  const onPress = jest.fn();
  render(<Touchable label="Save" onPress={onPress} />);

  await pressTwice(200);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('acts on each of two separate taps', async () => {
  const onPress = jest.fn();
  render(<Touchable label="Save" onPress={onPress} />);

  await pressTwice(1000);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores a tap while the previous action is running', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Touchable label="Save" onPress={onPress} />);

  await pressTwice(1000);

  expect(onPress).toHaveBeenCalledTimes(1);
});
