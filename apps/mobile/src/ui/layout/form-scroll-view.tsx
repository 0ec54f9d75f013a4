import { noop } from 'es-toolkit/function';
import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps, type View } from 'react-native';
import { useKeyboard } from './use-keyboard';

// Room for the error message or the button that follows an input.
const REVEAL_MARGIN = 76;

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>;

/** Keeps the focused input in view. iOS scrolls to it only at focus, before the keyboard shrinks this view. */
export function FormScrollView(props: FormScrollViewProps): ReactNode {
  const isKeyboardOpen = useKeyboard().height > 0;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const inputRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedInput(): void {
    if (!isKeyboardOpen || !contentRef.current) return;
    inputRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const offset = Math.min(top + height + REVEAL_MARGIN - viewport.height, top);
        if (offset > viewport.offset) scrollRef.current?.scrollTo({ y: offset });
      },
      noop,
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      onFocus={(event) => {
        // The event would bubble from a sheet to the screen that renders it.
        event.stopPropagation();
        inputRef.current = event.target;
        if (viewportRef.current.height > 0) revealFocusedInput();
      }}
      onBlur={({ target }) => {
        if (inputRef.current === target) inputRef.current = null;
      }}
    />
  );
}
