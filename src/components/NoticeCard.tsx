import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import type { Tone } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { DismissButton } from './DismissButton';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ItemText } from './ItemText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface NoticeCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The first action is the primary one. */
  actions?: Action[];
  /** Makes the card a link. Do not combine it with `actions`. */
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
  const isCompact = useIsCompactLayout();
  const summary = (
    <>
      <View style={styles.tile}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 32 : 40} />
      </View>
      <ItemText title={title} subtitle={message} />
    </>
  );

  // Screen readers cannot reach a button inside a button, so the link excludes the dismiss button.
  return (
    <Card tone={tone} onPress={onDismiss ? undefined : onPress} style={styles.card}>
      <Row gap="md">
        {onPress && onDismiss ? (
          <Touchable onPress={onPress} style={styles.link}>
            {summary}
          </Touchable>
        ) : (
          summary
        )}
        {onPress && !onDismiss && <Icon name="chevron-right" />}
        {onDismiss && (
          <View style={styles.dismiss}>
            <DismissButton label={t('common.dismiss')} onPress={onDismiss} />
          </View>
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
  tile: { alignSelf: 'flex-start' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    paddingVertical: spacing.xs,
  },
  dismiss: { marginVertical: -spacing.xs, marginLeft: -spacing.sm, marginRight: -spacing.md },
  action: { flexGrow: 1 },
});
