import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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
import { getPreferenceOptions } from './preferenceOptions';

interface PreferenceRowProps extends IconTileProps {
  name: keyof Preferences;
}

/** Shows one preference, and opens a sheet with its options. */
export function PreferenceRow({ name, ...appearance }: PreferenceRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector((state) => selectPreferences(state)[name]);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.${name}.title`);
  const options = getPreferenceOptions(t)[name];

  function selectValue(value: Preferences[typeof name]) {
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
