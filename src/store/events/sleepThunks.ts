import type { Baby } from '../../domain/baby/baby';
import { classifySleep } from '../../domain/events/classifySleeps';
import { createSleepContent, type SleepContent } from '../../domain/events/event';
import type { EventChange } from '../../domain/events/revision';
import type { Sleep } from '../../domain/events/sleep';
import { getSleepChanges } from '../../domain/events/sleepChanges';
import { SECOND_MS } from '../../domain/time/duration';
import { setNow } from '../runtime/runtimeSlice';
import type { AppThunk } from '../types';
import { selectForgottenSleep, selectRunningSleep, selectSleeps } from './eventSelectors';
import { applyEventChanges } from './eventThunks';

/** A toggle this soon after the previous one is a double tap. */
const DOUBLE_TAP_MS = 800;

/** Saves `content` in place of `replacedSleeps`, with its derived kind, and returns the changes that undo it. */
export function saveSleep(
  baby: Baby,
  content: SleepContent,
  replacedSleeps: readonly Sleep[],
): AppThunk<EventChange[]> {
  return (dispatch, getState, { clock }) => {
    const replacedIds = new Set(replacedSleeps.map((sleep) => sleep.id));
    const otherSleeps = selectSleeps(getState(), baby).filter((sleep) => !replacedIds.has(sleep.id));
    const kind = classifySleep(content, otherSleeps, baby, clock.getNow());
    const sourceEvents = replacedSleeps.flatMap((sleep) => sleep.sourceEvents);
    return dispatch(applyEventChanges(baby.id, getSleepChanges(sourceEvents, { ...content, kind })));
  };
}

type ToggleResult =
  | { outcome: 'started' | 'ended'; undoChanges: EventChange[] }
  | { outcome: 'needsEnd'; sleep: Sleep }
  | { outcome: 'ignored' };

/** Ends the running sleep or starts one. A forgotten timer must get its end before another sleep starts. */
export function toggleSleep(baby: Baby): AppThunk<ToggleResult> {
  return (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    dispatch(setNow(now));
    const lastSleep = selectSleeps(getState(), baby).at(-1);
    const lastTransition = lastSleep ? (lastSleep.end ?? lastSleep.start) : 0;
    if (Math.abs(now - lastTransition) < DOUBLE_TAP_MS) return { outcome: 'ignored' };

    // Another device's clock may be ahead of `now`.
    const time = Math.max(now, lastTransition + SECOND_MS);
    const runningSleep = selectRunningSleep(getState(), baby);
    if (runningSleep) {
      return {
        outcome: 'ended',
        undoChanges: dispatch(saveSleep(baby, { ...runningSleep, end: time }, [runningSleep])),
      };
    }
    const forgottenSleep = selectForgottenSleep(getState(), baby);
    if (forgottenSleep) return { outcome: 'needsEnd', sleep: forgottenSleep };
    return { outcome: 'started', undoChanges: dispatch(saveSleep(baby, createSleepContent(time, null), [])) };
  };
}
