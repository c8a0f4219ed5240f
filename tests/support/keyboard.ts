import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const SHOW_EVENTS = Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardDidShow'] : ['keyboardDidShow'];

/** Emits the platform's events for a keyboard whose top edge is at `screenY`. */
export async function showKeyboard(screenY = 500) {
  for (const eventName of SHOW_EVENTS) {
    await act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
  }
}
