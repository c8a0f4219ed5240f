import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { MAX_REMINDER_LEAD_MINUTES, MIN_REMINDER_LEAD_MINUTES } from '../../domain/account/user';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const STEP_MINUTES = 5;

interface ReminderLeadRowProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function ReminderLeadRow({ minutes, onChange }: ReminderLeadRowProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  function changeLead(deltaMinutes: number) {
    const leadMinutes = clamp(minutes + deltaMinutes, MIN_REMINDER_LEAD_MINUTES, MAX_REMINDER_LEAD_MINUTES);
    onChange(leadMinutes);
    AccessibilityInfo.announceForAccessibility(
      t('notifications.settings.lead.value', { minutes: leadMinutes }),
    );
  }

  return (
    <ListRow
      leading={!isCompact && <IconTile icon="timer-sand" tone="nap" />}
      title={t('notifications.settings.lead.title')}
      subtitle={t('notifications.settings.lead.value', { minutes })}
      trailing={
        <Row gap="sm">
          <IconButton
            icon="minus"
            label={t('notifications.settings.lead.decrease')}
            isDisabled={minutes <= MIN_REMINDER_LEAD_MINUTES}
            onPress={() => changeLead(-STEP_MINUTES)}
          />
          <IconButton
            icon="plus"
            label={t('notifications.settings.lead.increase')}
            isDisabled={minutes >= MAX_REMINDER_LEAD_MINUTES}
            onPress={() => changeLead(STEP_MINUTES)}
          />
        </Row>
      }
    />
  );
}
