import type { AgeRule } from '../age/ageRule';
import { getTypicalNapMinutes, getWakeWindowMinutes } from '../schedule/sleepModel';

/** The shape of a day in one stage, without clock times. Offsets are minutes since the morning wake. */
interface TypicalDay {
  napOffsets: number[];
  napMinutes: number;
  bedtimeOffset: number;
}

export function getTypicalDay(rule: AgeRule): TypicalDay {
  const napMinutes = getTypicalNapMinutes(rule);
  const napOffsets: number[] = [];
  let wakeOffset = 0;
  for (let napIndex = 0; napIndex < rule.naps; napIndex++) {
    const napOffset = wakeOffset + getWakeWindowMinutes(rule, napIndex);
    napOffsets.push(napOffset);
    wakeOffset = napOffset + napMinutes;
  }
  return { napOffsets, napMinutes, bedtimeOffset: wakeOffset + rule.wakeWindowMax };
}
