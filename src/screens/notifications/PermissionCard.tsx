import { useTranslation } from 'react-i18next';

import { ErrorMessage } from '../../components/ErrorMessage';
import type { IconTileProps } from '../../components/IconTile';
import { NoticeCard } from '../../components/NoticeCard';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import { requestPermission, type PermissionIssue } from '../../store/notifications/permissions';

const APPEARANCES: Record<PermissionIssue, Pick<IconTileProps, 'icon' | 'tone'>> = {
  undetermined: { icon: 'bell-ring-outline', tone: 'nap' },
  denied: { icon: 'bell-off-outline', tone: 'notice' },
  inexactAlarms: { icon: 'clock-alert-outline', tone: 'notice' },
};

interface PermissionCardProps {
  issue: PermissionIssue;
  /** Adds "Not now". Called once the user has chosen that or answered the system's prompt. */
  onAnswered?: () => void;
}

export function PermissionCard({ issue, onAnswered }: PermissionCardProps) {
  const { t } = useTranslation();
  const { runRequest, errorMessage } = useRequest();
  const dispatch = useAppDispatch();

  async function resolveIssue() {
    if (await runRequest(() => dispatch(requestPermission(issue)))) onAnswered?.();
  }

  return (
    <NoticeCard
      {...APPEARANCES[issue]}
      title={t(`notifications.permission.${issue}.title`)}
      message={t(`notifications.permission.${issue}.message`)}
      actions={[
        { label: t(`notifications.permission.${issue}.action`), onPress: resolveIssue },
        ...(onAnswered ? [{ label: t('common.notNow'), onPress: onAnswered }] : []),
      ]}
    >
      <ErrorMessage message={errorMessage} />
    </NoticeCard>
  );
}
