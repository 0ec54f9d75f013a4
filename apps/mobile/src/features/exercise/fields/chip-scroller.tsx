import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ChipGroup, GUTTER, type ChoiceProps } from '../../../ui';

/** Scrolls one line of controls from edge to edge of the screen. */
export function EdgeScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    >
      {children}
    </ScrollView>
  );
}

export function ChipScroller<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <EdgeScroller>
      <ChipGroup {...props} />
    </EdgeScroller>
  );
}
