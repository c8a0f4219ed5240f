import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { useBabySelector } from '../../hooks/useBaby';
import { selectWindDownSteps } from '../../store/windDown/windDownSelectors';
import { Checklist } from './windDown/Checklist';
import { StepEditor } from './windDown/StepEditor';

export function WindDownScreen() {
  const { t } = useTranslation();
  const steps = useBabySelector(selectWindDownSteps);
  const hasSteps = steps.length > 0;
  const [isEditing, setIsEditing] = useState(!hasSteps);
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('learn.windDown.edit')}
      color="primary"
      hasBackground={false}
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('learn.windDown.title')} trailing={!isEditing && editButton} />}
      footer={
        isEditing && hasSteps && <Button label={t('common.done')} onPress={() => setIsEditing(false)} />
      }
    >
      {isEditing ? <StepEditor steps={steps} /> : <Checklist steps={steps} />}
    </Screen>
  );
}
