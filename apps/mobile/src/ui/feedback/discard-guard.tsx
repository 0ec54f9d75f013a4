import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../buttons/button';
import { Text } from '../display/text';
import { Sheet } from '../layout/sheet';
import { createTranslator } from '../translator';

const t = createTranslator({
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
});

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before unsaved input is lost. Inside another sheet, render it as that sheet's child. */
export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  return (
    <Sheet title={t('title')} tone="neutral" onClose={onClose}>
      <Text color="muted">{t('message')}</Text>
      <Button label={t('keepEditing')} onPress={onClose} />
      <Button variant="tint" tone="danger" label={t('discard')} onPress={onDiscard} />
    </Sheet>
  );
}

interface DiscardGuard {
  /** Render this in the screen. */
  discardPrompt: ReactNode;
  /** Closes the screen without asking, after a save. */
  closeScreen: () => void;
}

/** Asks before the screen closes while `hasUnsavedInput`, by any button or gesture. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    discardPrompt: blockedAction && (
      <DiscardSheet
        onClose={() => setBlockedAction(undefined)}
        onDiscard={() => {
          setBlockedAction(undefined);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
      />
    ),
    closeScreen() {
      isSavedRef.current = true;
      // Without `target`, a screen that opened during the save would close instead of this one.
      navigation.dispatch(({ key }) => ({ ...CommonActions.goBack(), target: key }));
    },
  };
}
