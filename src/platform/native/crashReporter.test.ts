import { readFileSync } from 'node:fs';

const LIBRARY_NAME = '@react-native-firebase/crashlytics';

function loadCrashReporter({ nativeModule, loadLibrary }) {
  jest.resetModules();
  jest.doMock(LIBRARY_NAME, loadLibrary);
  const getNativeModule = jest
    .spyOn(require('react-native').TurboModuleRegistry, 'get')
    .mockReturnValue(nativeModule);
  return { crashReporter: require('./crashReporter').createCrashReporter(), getNativeModule };
}

test('records an error in Crashlytics when Firebase is linked', () => {
  const library = { getCrashlytics: () => 'instance', recordError: jest.fn() };
  const { crashReporter } = loadCrashReporter({ nativeModule: {}, loadLibrary: () => library });
  const error = new Error('render failed');

  crashReporter.recordError(error);

  expect(library.recordError).toHaveBeenCalledWith('instance', error);
});

test('drops an error without importing Firebase when it is not linked', () => {
  const loadLibrary = jest.fn();
  const { crashReporter } = loadCrashReporter({ nativeModule: null, loadLibrary });

  crashReporter.recordError(new Error('render failed'));

  expect(loadLibrary).not.toHaveBeenCalled();
});

// A rename in an upgrade would otherwise switch crash reports off without any error.
test('looks up the native module name that the installed library declares', () => {
  const { getNativeModule } = loadCrashReporter({ nativeModule: null, loadLibrary: jest.fn() });
  const [moduleName] = getNativeModule.mock.lastCall;

  expect(readFileSync(`node_modules/${LIBRARY_NAME}/lib/index.ts`, 'utf8')).toContain(`'${moduleName}'`);
});
