import type { ComponentRef, Ref } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './long-list-props';

/** FlashList recycles its rows out of order, and in a page the Tab key and screen readers would follow that order. */
export function LongList<Item>({ ref, ...props }: LongListProps<Item>) {
  return (
    <FlatList ref={ref as Ref<ComponentRef<typeof FlatList<Item>>>} initialNumToRender={14} windowSize={5} {...props} />
  );
}
