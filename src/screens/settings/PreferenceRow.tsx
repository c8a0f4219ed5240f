import { useState } from 'react';

import { IconTile, type IconTileProps } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectPreferences,
  updatePreferences,
  type Preferences,
} from '../../store/preferences/preferencesSlice';

interface PreferenceRowProps<Name extends keyof Preferences> extends IconTileProps {
  name: Name;
  title: string;
  options: { value: Preferences[Name]; title: string; subtitle?: string }[];
}

/** Shows one preference, and opens a sheet with its options. */
export function PreferenceRow<Name extends keyof Preferences>({
  name,
  title,
  options,
  ...appearance
}: PreferenceRowProps<Name>) {
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector((state) => selectPreferences(state)[name]);
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Preferences[Name]) {
    setIsOpen(false);
    dispatch(updatePreferences({ [name]: value }));
  }

  return (
    <>
      <ListRow
        leading={<IconTile {...appearance} />}
        title={title}
        subtitle={options.find((option) => option.value === selectedValue)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onRequestClose={() => setIsOpen(false)}>
          <ListGroup>
            {options.map(({ value, ...text }) => (
              <ListRow
                key={value}
                {...text}
                isSelected={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
