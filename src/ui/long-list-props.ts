import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface LongListHandle {
  scrollToOffset(to: { offset: number; animated: boolean }): void;
}

export interface LongListProps<Item> extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode' | 'onScrollBeginDrag'
> {
  data: readonly Item[];
  keyExtractor(item: Item): string;
  renderItem(row: { item: Item; index: number }): ReactElement;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  ref?: Ref<LongListHandle>;
}
