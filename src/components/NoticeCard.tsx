import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ItemText } from './ItemText';
import { Row } from './Layout';

interface NoticeCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The first action is the primary one. */
  actions?: Action[];
  /** Makes the whole card a link. Do not combine it with `actions` or `onDismiss`. */
  onPress?: () => void;
  onDismiss?: () => void;
}

export function NoticeCard({
  icon,
  tone = 'notice',
  title,
  message,
  actions,
  onPress,
  onDismiss,
  children,
}: PropsWithChildren<NoticeCardProps>) {
  const { t } = useTranslation();
  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <ItemText title={title} subtitle={message} />
        {onPress && <Icon name="chevron-right" />}
        {onDismiss && (
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            color="textSecondary"
            hasBackground={false}
            onPress={onDismiss}
          />
        )}
      </Row>
      {children}
      {actions && (
        <Row canWrap gap="sm">
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              isCompact
              variant={index === 0 ? 'primary' : 'text'}
              style={styles.action}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + spacing.xxs },
  action: { flexGrow: 1 },
});
