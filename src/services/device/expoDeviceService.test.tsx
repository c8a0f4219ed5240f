import { AppState } from 'react-native';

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
