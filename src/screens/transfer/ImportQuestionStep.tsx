import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getCalendarDate } from '../../domain/time/zonedTime';
import { DATE_ORDERS, parseDateTime } from '../../domain/transfer/dateTimeText';
import type { ImportQuestion } from '../../domain/transfer/questions';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { ImportFrame } from './TransferFrame';
import { TransferHeading } from './TransferHeading';

const ICONS = {
  child: 'baby-face-outline',
  dateOrder: 'calendar-question-outline',
  unit: 'baby-bottle-outline',
} as const;

function useAnswerOptions(question: ImportQuestion): { answer: string; title: string; subtitle?: string }[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  switch (question.type) {
    case 'child':
      return question.children.map(({ id, name }) => ({
        answer: id,
        title: name || t('transfer.question.child.unnamed', { id }),
      }));
    case 'unit':
      return (['ml', 'oz'] as const).map((unit) => ({
        answer: unit,
        title: t(`transfer.question.unit.${unit}`),
        subtitle: `${question.example.text} ${unit}`,
      }));
    case 'dateOrder':
      return DATE_ORDERS.map((order) => {
        const example = parseDateTime(question.example.text, order);
        return {
          answer: order,
          title: t(`transfer.question.dateOrder.${order}`),
          subtitle: example ? formatDate(getCalendarDate(example.wallClockMs, 'UTC'), 'withYear') : undefined,
        };
      });
  }
}

interface ImportQuestionStepProps {
  question: ImportQuestion;
  onAnswer: (answer: string) => void;
  onCancel: () => void;
}

export function ImportQuestionStep({ question, onAnswer, onCancel }: ImportQuestionStepProps) {
  const { t } = useTranslation();
  const { name } = useBaby();
  const options = useAnswerOptions(question);
  const [selectedAnswer, setSelectedAnswer] = useState('');
  const message =
    question.type === 'child'
      ? t('transfer.question.child.message', { name })
      : t(`transfer.question.${question.type}.message`, { ...question.example, fileName: question.fileName });

  return (
    <ImportFrame
      footer={
        <>
          <Button
            label={t('transfer.question.action')}
            isDisabled={selectedAnswer === ''}
            onPress={() => onAnswer(selectedAnswer)}
          />
          <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
        </>
      }
    >
      <TransferHeading
        icon={ICONS[question.type]}
        title={t(`transfer.question.${question.type}.title`)}
        message={message}
      />
      <ListGroup>
        {options.map(({ answer, ...text }) => (
          <ListRow
            key={answer}
            {...text}
            isSelected={answer === selectedAnswer}
            onPress={() => setSelectedAnswer(answer)}
          />
        ))}
      </ListGroup>
    </ImportFrame>
  );
}
