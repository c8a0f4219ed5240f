import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { restrictToHermesApis } from './hermesApis';

restrictToHermesApis();
setUpTests();
configure({ asyncUtilTimeout: 5000 });
// A real timer could fire between two steps, outside `act`. Fake ones advance only while a `findBy` query waits.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
// Testing Library would count an icon's hidden glyph as part of its control's name.
jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
