import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

import { expoDeviceService } from './expoDeviceService';

/** Returns what a subscriber receives while the app passes from `initialState` through `laterStates`. */
function getReportedValues([initialState, ...laterStates]) {
  const reportedValues = [];
  AppState.currentState = initialState;
  expoDeviceService.subscribeToAppState((isForeground) => reportedValues.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  for (const state of laterStates) handleChange(state);
  return reportedValues;
}

it.each([
  ['nothing for a system dialog', ['active', 'inactive', 'active'], []],
  ['nothing for a launch', ['unknown', 'active'], []],
  ['leaving and returning on iOS', ['active', 'inactive', 'background', 'inactive', 'active'], [false, true]],
  ['leaving and returning on Android', ['active', 'background', 'active'], [false, true]],
  ['the first opening after a background launch', ['background', 'active'], [true]],
])('reports %s', (_description, states, expectedValues) => {
  expect(getReportedValues(states)).toEqual(expectedValues);
});

it('consumes a press of the back button, so that the navigator keeps its screen', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  expoDeviceService.subscribeToBackButton(() => {});
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
});

it('moves the screen reader’s focus with a focus event', () => {
  const element = {};

  expoDeviceService.moveScreenReaderFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});
