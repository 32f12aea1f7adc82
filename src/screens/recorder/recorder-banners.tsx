import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import { errorMessages, useMessages } from '@/i18n';
import { Banner, type BannerProps, Column, GUTTER, space } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { clearRecordRefusal, useRecordRefusal } from '../shared/start-recording';
import { formatFrames } from '../shared/time';
import { useDrawn } from '../shared/use-drawn';
import { useLostNotes } from './marks/use-lost-notes';
import { messages } from './messages';

/** What stands in the way of recording or sending this dictation. */
export const RecorderBanners = memo(function RecorderBanners({ editor }: { editor: Editor }) {
  const { storage, platform } = useEngine();
  const t = useMessages(messages);
  const errors = useMessages(errorMessages);
  const refusal = useRecordRefusal();
  const room = useDrawn(storage.state, (state) => state.room);
  const gap = useDrawn(editor.state, ({ gaps }) => gaps[0]);
  const lostNotes = useLostNotes(editor);
  useEffect(() => clearRecordRefusal, []);

  const banners: BannerProps[] = [];
  const { openSystemSettings } = platform.shell;
  if (refusal === 'microphone-denied') {
    banners.push({
      tone: 'error',
      message: openSystemSettings ? errors[refusal] : `${errors[refusal]} ${t.browserPermission}`,
      actions: openSystemSettings && [{ label: t.openSystemSettings, onPress: () => attempt(openSystemSettings()) }],
      onDismiss: clearRecordRefusal,
    });
  } else if (refusal && room !== 'full') {
    banners.push({ tone: 'error', message: errors[refusal], onDismiss: clearRecordRefusal });
  }
  if (room === 'low') banners.push({ tone: 'warning', message: t.storageLow });
  if (room === 'full') banners.push({ tone: 'error', message: errors['storage-full'] });
  if (gap) {
    const onPress = () => attempt(editor.transport.seek(gap.from).then(() => editor.select(gap)));
    const goThere = { label: t.selectGap(formatFrames(gap.from)), onPress };
    banners.push({ tone: 'error', message: errors['audio-damaged'], actions: [goThere] });
  }
  if (lostNotes) banners.push(lostNotes);

  return (
    banners.length > 0 && (
      <Column gap="xs" style={styles.banners}>
        {banners.map((banner) => (
          <Banner key={banner.message} {...banner} />
        ))}
      </Column>
    )
  );
});

const styles = StyleSheet.create({ banners: { paddingTop: space.sm, paddingHorizontal: GUTTER } });
