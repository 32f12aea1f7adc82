import { usePathname } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '@/i18n';
import { Sheet } from '@/ui';
import { DeleteChoices } from '../shared/dictation-sheet/delete-choices';
import { DictationSheet } from '../shared/dictation-sheet/dictation-sheet';
import { TagForm } from '../shared/dictation-sheet/tag-form';
import { DraftSheet } from '../shared/draft-sheet';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { recorderPath, useOpenOverList } from '../shared/routes';
import { endSelection, showSheet, useListState } from './list-state';
import { messages } from './messages';

const close = () => showSheet(null);

/** The sheet that the list has opened. It stands outside both panes, so what is typed outlasts a change of layout. */
export function ListSheets() {
  const shared = useMessages(sharedMessages);
  const sheet = useListState((state) => state.sheet);
  const pathname = usePathname();
  const open = useOpenOverList();
  if (!sheet) return null;

  const leaveDeleted = (ids: readonly string[]) => ids.some((id) => pathname.startsWith(recorderPath(id))) && open('/');
  if ('dictationId' in sheet) {
    return <DictationSheet {...sheet} onClose={close} onDelete={() => leaveDeleted([sheet.dictationId])} />;
  }
  if (sheet.step === 'tags') return <TagSheet ids={sheet.ids} />;
  return (
    <Sheet title={shared.deleteTitle(sheet.ids.length)} onClose={close}>
      <DeleteChoices
        ids={sheet.ids}
        onCancel={close}
        onDelete={() => {
          close();
          endSelection();
          leaveDeleted(sheet.ids);
        }}
      />
    </Sheet>
  );
}

/** Goes by ids, because taking a tag off can take its dictations out of the filtered list. */
function TagSheet({ ids }: { ids: readonly string[] }) {
  const { library } = useEngine();
  const { dictations } = useStore(library.state);
  const tagged = useMemo(() => {
    const wanted = new Set(ids);
    return dictations.filter(({ id }) => wanted.has(id));
  }, [dictations, ids]);
  return (
    <DraftSheet title={useMessages(messages).tagSeveral(ids.length)} onClose={close}>
      <TagForm dictations={tagged} onDone={close} />
    </DraftSheet>
  );
}
