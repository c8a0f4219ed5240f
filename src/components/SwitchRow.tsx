import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme/theme';
import type { ItemTextProps } from './ItemText';
import { ListRow } from './ListRow';

interface SwitchRowProps extends ItemTextProps {
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onSky}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
        />
      }
    />
  );
}
