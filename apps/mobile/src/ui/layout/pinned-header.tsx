import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboard } from './use-keyboard';

/** Larger text in a pinned header would leave no room for a field above the keyboard. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** Gives its space to the focused field while the keyboard leaves too little for both. */
export function PinnedHeader({ children }: { children: ReactNode }): ReactNode {
  return <View style={!useKeyboard().leavesRoomForHeader && styles.collapsed}>{children}</View>;
}

// `display: 'none'` would remove the native views, and so close a sheet that the header opened.
const styles = StyleSheet.create({ collapsed: { height: 0, overflow: 'hidden' } });
