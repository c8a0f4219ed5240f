import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import type { DateTimePickerProps, NativeInputs } from '../../src/components/inputs/nativeInputs';
import { createFakeServices, type FakeServices, type Scenario } from './fakes/fakeServices';
import { parseTime } from './fixtures';

function TestPicker({ onChange, onClose }: DateTimePickerProps) {
  return <TextInput aria-label="Picker" onChangeText={onChange} onBlur={onClose} />;
}

/** Renders the whole app. Pass existing `FakeServices` to prepare them first, or to simulate a restart. */
export async function renderApp(
  scenario: Scenario | FakeServices = {},
  inputs: NativeInputs = { DateTimePicker: TestPicker, SheetTextInput: TextInput },
): Promise<FakeServices> {
  const services = 'server' in scenario ? scenario : createFakeServices(scenario);
  await render(<App services={services} inputs={inputs} />);
  await screen.findAllByRole('button');
  return services;
}

export async function pressControl(
  role: 'button' | 'radio' | 'tab' | 'checkbox' | 'link',
  name: string | RegExp,
) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const typeText = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Opens the date or time field whose label starts with `label`, and picks `value`. */
export async function pickValue(label: string, value: string) {
  await pressButton(new RegExp(`^${label}`));
  await typeText('Picker', value);
  await fireEvent(screen.getByLabelText('Picker'), 'blur');
}

/** Moves the clock, as when the app returns to the foreground at `time`. */
export function advanceTo({ clock, device }: FakeServices, time: string) {
  return act(() => {
    clock.setNow(parseTime(time));
    device.setIsForeground(true);
  });
}
