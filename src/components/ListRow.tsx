import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHARED_ROW_FONT_SCALE, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { ItemText, type ItemTextProps } from './ItemText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends ItemTextProps {
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron or the selection mark. */
  trailing?: ReactNode;
  /** Makes the row one option of a choice. */
  isSelected?: boolean;
  onPress?: () => void;
}

function RowIndicator({ isSelected }: Pick<ListRowProps, 'isSelected'>) {
  if (isSelected === undefined) return <Icon name="chevron-right" color="textSecondary" />;
  return isSelected ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="textSecondary" />
  );
}

export function ListRow({ leading, value, trailing, isSelected, onPress, ...text }: ListRowProps) {
  const content = (
    <>
      {leading}
      <ItemText {...text} />
      {value !== undefined && (
        <Text
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <RowIndicator isSelected={isSelected} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '45%' },
});
