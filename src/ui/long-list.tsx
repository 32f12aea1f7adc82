import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import type { LongListProps } from './long-list-props';

/** Otherwise a new first row would appear above the view. */
const STAY_AT_OFFSET = { disabled: true };

/** Renders only the rows near the view. */
export function LongList<Item>({ ref, ...props }: LongListProps<Item>) {
  return <FlashList ref={ref as Ref<FlashListRef<Item>>} maintainVisibleContentPosition={STAY_AT_OFFSET} {...props} />;
}
