import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';
import FormKeyboardToolbar from '~components/Form/FormKeyboardToolbar';
import {ServicesContext} from '~providers/contexts';
import ErrorBoundary from '~providers/ErrorBoundary';
import SheetProvider from '~providers/SheetProvider';
import ThemeProvider from '~providers/ThemeProvider';
import ToastProvider from '~providers/ToastProvider';
import AppNavigation from '~routes/AppNavigation';
import StorageGate from '~screens/storage/StorageGate';

const App = ({services, store}) => (
  <ServicesContext value={services}>
    <StoreProvider store={store}>
      <ThemeProvider>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary>
              <ToastProvider>
                <SheetProvider>
                  <StorageGate>
                    <AppNavigation />
                  </StorageGate>
                </SheetProvider>
              </ToastProvider>
            </ErrorBoundary>
            <FormKeyboardToolbar />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </StoreProvider>
  </ServicesContext>
);

export default App;
