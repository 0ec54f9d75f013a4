import { omit } from 'es-toolkit/object';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Modal } from 'react-native';
import { SheetPanel, type SheetProps } from './sheet-panel';
import { useLayoutLock } from './window-layout';

type SetNestedSheets = Dispatch<SetStateAction<Record<string, SheetProps>>>;

const SetNestedSheetsContext = createContext<SetNestedSheets | null>(null);

function RootSheet({ sheet }: { sheet: SheetProps }): ReactNode {
  const [nestedSheets, setNestedSheets] = useState<Record<string, SheetProps>>({});
  const topSheet = Object.values(nestedSheets).at(-1) ?? sheet;
  useLayoutLock();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={topSheet.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={topSheet.onClose}
    >
      <SetNestedSheetsContext value={setNestedSheets}>
        {Object.entries({ root: sheet, ...nestedSheets }).map(([id, props]) => (
          <SheetPanel key={id} {...props} isCovered={props !== topSheet} />
        ))}
      </SetNestedSheetsContext>
    </Modal>
  );
}

/** Renders in the root sheet's Modal. If two nested Modals close together, iOS can leave the outer one on screen. */
function NestedSheet({
  sheet,
  setNestedSheets,
}: {
  sheet: SheetProps;
  setNestedSheets: SetNestedSheets;
}): null {
  const id = useId();
  useLayoutEffect(() => {
    setNestedSheets((sheets) => ({ ...sheets, [id]: sheet }));
  }, [id, sheet, setNestedSheets]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setNestedSheets((sheets) => omit(sheets, [id]));
  }, [id, setNestedSheets]);
  return null;
}

/** A bottom sheet on a phone and a dialog on a tablet. It is open for as long as it is mounted. */
export function Sheet(sheet: SheetProps): ReactNode {
  const setNestedSheets = use(SetNestedSheetsContext);
  return setNestedSheets ? (
    <NestedSheet sheet={sheet} setNestedSheets={setNestedSheets} />
  ) : (
    <RootSheet sheet={sheet} />
  );
}
