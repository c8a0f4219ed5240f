import type { Baby } from '../../domain/baby/baby';
import { useAppDispatch } from '../../hooks/useStore';
import { selectUserSettings } from '../../store/account/accountSelectors';
import { dismissNotice, selectIsNoticeDismissed } from '../../store/account/accountSlice';
import { selectPermissionIssue, type PermissionIssue } from '../../store/notifications/permissions';
import { selectIsNight } from '../../store/schedule/scheduleSelectors';
import type { RootState } from '../../store/types';
import { defineNotice, type Notice } from '../today/notices/notice';
import { PermissionCard } from './PermissionCard';

const getNoticeId = (issue: PermissionIssue) => `notificationPermission:${issue}`;

/** Today asks once, in the daytime. After a refusal only Settings mentions the permission. */
function selectUnansweredIssue(state: RootState, baby: Baby): PermissionIssue | null {
  const issue = selectPermissionIssue(state);
  if (issue === null || issue === 'denied' || !selectUserSettings(state).remindersEnabled) return null;
  return selectIsNight(state, baby) || selectIsNoticeDismissed(state, getNoticeId(issue)) ? null : issue;
}

function PermissionNoticeCard({ subject: issue }: { subject: PermissionIssue }) {
  const dispatch = useAppDispatch();
  return <PermissionCard issue={issue} onAnswered={() => dispatch(dismissNotice(getNoticeId(issue)))} />;
}

export const reminderNotices: Notice[] = [defineNotice(selectUnansweredIssue, PermissionNoticeCard)];
