import {
  QUESTION_OPTIONS,
  type Answer,
  type Question,
  type QuestionName,
} from '@bht/domain/transfer';
import type { ReactNode } from 'react';
import { Card, Segmented, Text } from '../../../ui';
import { getMessage } from './messages';

export function FormatQuestion({
  question: { name, example, answer },
  onAnswer,
}: {
  question: Question;
  onAnswer: (answer: Answer<QuestionName>) => void;
}): ReactNode {
  const label = getMessage(`question.${name}`);
  const options = QUESTION_OPTIONS[name].map((value) => ({
    value,
    label: getMessage(`answer.${value}`),
  }));
  return (
    <Card gap={4}>
      <Text variant="row">{label}</Text>
      <Text variant="caption" color="muted">
        {getMessage('example', { example })}
      </Text>
      <Segmented label={label} options={options} value={answer} onChange={onAnswer} />
    </Card>
  );
}
