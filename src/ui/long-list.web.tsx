import type { ComponentRef, Ref } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './long-list-props';

/** Small batches, each of which fits into a frame. */
const WINDOW = { initialNumToRender: 10, windowSize: 5, maxToRenderPerBatch: 2, updateCellsBatchingPeriod: 16 };

/** FlashList recycles its rows out of order, and in a page the Tab key and screen readers would follow that order. */
export function LongList<Item>({ ref, ...props }: LongListProps<Item>) {
  return <FlatList ref={ref as Ref<ComponentRef<typeof FlatList<Item>>>} {...WINDOW} {...props} />;
}
