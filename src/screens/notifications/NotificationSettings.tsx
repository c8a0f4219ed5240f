import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUserSettings } from '../../store/account/accountSelectors';
import { updateUserSettings } from '../../store/account/accountSlice';
import { selectPermissionIssue } from '../../store/notifications/permissions';
import { PermissionCard } from './PermissionCard';
import { ReminderLeadRow } from './ReminderLeadRow';

export function NotificationSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectUserSettings);
  const permissionIssue = useAppSelector(selectPermissionIssue);
  const isCompact = useIsCompactLayout();

  return (
    <>
      <SectionHeader title={t('notifications.settings.title')} />
      {permissionIssue && <PermissionCard issue={permissionIssue} />}
      <ListGroup>
        <SwitchRow
          leading={!isCompact && <IconTile icon="bell-outline" tone="nap" />}
          title={t('notifications.channel.reminders')}
          subtitle={t('notifications.settings.reminders')}
          value={settings.remindersEnabled}
          onChange={(remindersEnabled) => dispatch(updateUserSettings({ remindersEnabled }))}
        />
        {settings.remindersEnabled && (
          <ReminderLeadRow
            minutes={settings.reminderLeadMin}
            onChange={(reminderLeadMin) => dispatch(updateUserSettings({ reminderLeadMin }))}
          />
        )}
        <SwitchRow
          leading={!isCompact && <IconTile icon="account-heart-outline" tone="feeding" />}
          title={t('notifications.channel.caregivers')}
          subtitle={t('notifications.settings.caregivers')}
          value={settings.pushEnabled}
          onChange={(pushEnabled) => dispatch(updateUserSettings({ pushEnabled }))}
        />
      </ListGroup>
    </>
  );
}
