import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { getAge } from '../../domain/age/age';
import type { Baby } from '../../domain/baby/baby';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { setActiveBaby } from '../../store/babies/babiesSlice';
import { selectBabies, selectToday } from '../../store/babies/babySelectors';
import { useStateLabel } from '../today/useStateLabel';
import { useBabyTone } from './useBabyTone';

function BabyOption({ baby, onPress }: { baby: Baby; onPress: () => void }) {
  const { formatAge } = useFormatters();
  const activeBaby = useBaby();
  const today = useAppSelector((state) => selectToday(state, baby));
  const stateLabel = useStateLabel(baby);
  const tone = useBabyTone(baby);
  return (
    <ListRow
      leading={<Avatar name={baby.name} tone={tone} />}
      title={baby.name}
      subtitle={`${formatAge(getAge(baby, today))} · ${stateLabel}`}
      isSelected={baby.id === activeBaby.id}
      onPress={onPress}
    />
  );
}

export function BabySwitcherSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const babies = useAppSelector(selectBabies);

  function activateBaby(babyId: string) {
    dispatch(setActiveBaby(babyId));
    onClose();
  }

  function openScreen(name: 'AddBaby' | 'JoinWithCode') {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title={t('today.switcher.title')} onRequestClose={onClose}>
      <ListGroup>
        {babies.map((baby) => (
          <BabyOption key={baby.id} baby={baby} onPress={() => activateBaby(baby.id)} />
        ))}
      </ListGroup>
      <Button
        label={t('babySetup.addBaby')}
        variant="secondary"
        icon="plus"
        onPress={() => openScreen('AddBaby')}
      />
      <Button
        label={t('babySetup.joinWithCode')}
        variant="text"
        icon="account-heart-outline"
        onPress={() => openScreen('JoinWithCode')}
      />
    </Sheet>
  );
}
