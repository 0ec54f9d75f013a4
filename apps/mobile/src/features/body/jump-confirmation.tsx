import { useState, type ReactNode } from 'react';
import { useCommand, type StoreReader } from '../../data';
import { Button, Sheet, Text } from '../../ui';
import { t } from './strings';

export interface JumpConfirmation<Input> {
  /** Calls `onConfirm` at once, or after the user has confirmed a large jump. */
  submit: (input: Input) => void;
  /** Render this in the screen or sheet. */
  jumpPrompt: ReactNode;
}

/** `describeJump` resolves to the question's text, or to undefined if `input` is plausible. */
export function useJumpConfirmation<Input>(
  describeJump: (store: StoreReader, input: Input) => Promise<string | undefined>,
  onConfirm: (input: Input) => void,
): JumpConfirmation<Input> {
  const [question, setQuestion] = useState<{ message: string; input: Input }>();
  const check = useCommand(({ store }, input: Input) => describeJump(store, input), {
    onSuccess: (message, input) => (message ? setQuestion({ message, input }) : onConfirm(input)),
  });
  const closePrompt = (): void => setQuestion(undefined);
  return {
    submit: check.run,
    jumpPrompt: question && (
      <Sheet title={t('jumpTitle')} tone="neutral" onClose={closePrompt}>
        <Text color="muted">{question.message}</Text>
        <Button
          variant="tint"
          label={t('saveAnyway')}
          onPress={() => {
            closePrompt();
            onConfirm(question.input);
          }}
        />
        <Button label={t('changeValue')} onPress={closePrompt} />
      </Sheet>
    ),
  };
}
