import { suggestBedWindow } from './bedWindow';

it.each(['06:00', '07:00', '08:00'])('keeps the default window for a wake at %s', (wakeTime) => {
  expect(suggestBedWindow(wakeTime)).toBeNull();
});

it.each([
  ['05:30', '17:00', '19:00'],
  ['09:20', '20:45', '22:45'],
  ['11:00', '22:30', '00:30'],
])('shifts the window for a wake at %s to %s–%s', (wakeTime, bedWindowStart, bedWindowEnd) => {
  expect(suggestBedWindow(wakeTime)).toEqual({ bedWindowStart, bedWindowEnd });
});
