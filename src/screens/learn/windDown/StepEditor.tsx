import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Text } from '../../../components/Text';
import {
  MAX_STEP_COUNT,
  moveStep,
  removeStep,
  SUGGESTED_STEPS,
  upsertStep,
  type WindDownStep,
} from '../../../domain/windDown/windDown';
import { useBaby } from '../../../hooks/useBaby';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { setWindDownSteps } from '../../../store/windDown/windDownSlice';
import { getStepName } from './stepName';
import { StepSheet } from './StepSheet';

interface StepRowProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onMove: (offset: -1 | 1) => void;
}

function StepRow({ name, isFirst, isLast, onEdit, onMove }: StepRowProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column isFlexible>
        <ListRow
          leading={<Icon name="pencil-outline" size={20} color="primary" />}
          title={name}
          trailing={false}
          onPress={onEdit}
        />
      </Column>
      <IconButton
        icon="arrow-up"
        label={t('learn.windDown.moveUp', { name })}
        color="textSecondary"
        hasBackground={false}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('learn.windDown.moveDown', { name })}
        color="textSecondary"
        hasBackground={false}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

export function StepEditor({ steps }: { steps: WindDownStep[] }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { id: babyId } = useBaby();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [editedStep, setEditedStep] = useState<WindDownStep | null>(null);
  const isFull = steps.length >= MAX_STEP_COUNT;

  function saveSteps(newSteps: WindDownStep[]) {
    dispatch(setWindDownSteps({ babyId, steps: newSteps }));
    setEditedStep(null);
  }

  function saveStepsWithUndo(newSteps: WindDownStep[], message: string) {
    saveSteps(newSteps);
    showToast({ message, action: { label: t('common.undo'), onPress: () => saveSteps(steps) } });
  }

  const deleteStep = (step: WindDownStep) =>
    saveStepsWithUndo(removeStep(steps, step), t('learn.windDown.deleted'));
  const addAction = {
    label: t('learn.windDown.addStep'),
    onPress: () => setEditedStep({ id: device.createId(), name: '' }),
  };
  const restoreButton = (
    <Button
      variant="text"
      label={t('learn.windDown.restore')}
      onPress={() => saveStepsWithUndo(SUGGESTED_STEPS, t('learn.windDown.restored'))}
    />
  );

  return (
    <>
      {steps.length === 0 ? (
        <EmptyState
          icon="format-list-checks"
          title={t('learn.windDown.emptyTitle')}
          message={t('learn.windDown.empty')}
          action={addAction}
        >
          {restoreButton}
        </EmptyState>
      ) : (
        <>
          <Text color="textSecondary">{t('learn.windDown.editHint', { max: MAX_STEP_COUNT })}</Text>
          <ListGroup>
            {steps.map((step, index) => (
              <StepRow
                key={step.id}
                name={getStepName(t, step)}
                isFirst={index === 0}
                isLast={index === steps.length - 1}
                onEdit={() => setEditedStep(step)}
                onMove={(offset) => saveSteps(moveStep(steps, step, index + offset))}
              />
            ))}
          </ListGroup>
          <Button {...addAction} variant="secondary" icon="plus" isDisabled={isFull} />
          {restoreButton}
        </>
      )}
      {editedStep && (
        <StepSheet
          initialName={getStepName(t, editedStep)}
          onSave={(name) => saveSteps(upsertStep(steps, { id: editedStep.id, name }))}
          onDelete={steps.includes(editedStep) ? () => deleteStep(editedStep) : undefined}
          onClose={() => setEditedStep(null)}
        />
      )}
    </>
  );
}
