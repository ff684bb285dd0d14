// Android's dialogs, behind the library's own JavaScript. A test says what the user picks.
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };

export const pickerDialog = mockDialog;

const mockSpec = { __esModule: true, default: mockDialog };
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => mockSpec,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => mockSpec,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => mockSpec,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => mockSpec,
);

beforeEach(() => {
  mockDialog.open.mockReset().mockResolvedValue({ action: 'dismissedAction' });
});
