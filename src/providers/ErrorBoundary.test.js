import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createFakeSplash} from '~dev/fakes/createFakeSplash';
import {themes} from '~theme';
import {ServicesContext, ThemeContext} from './contexts';
import ErrorBoundary from './ErrorBoundary';

test('renders its children again after a render error and Try again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ServicesContext value={{splash: createFakeSplash()}}>
      <ThemeContext value={themes.light}>
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
      </ThemeContext>
    </ServicesContext>,
  );
  Content.mockImplementation(() => <Text>Bids</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Bids')).toBeOnTheScreen();
});
