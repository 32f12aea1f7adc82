import { usePathname } from 'expo-router';
import type { Notice } from '@/core/notices';
import { common, errorMessages, useMessages } from '@/i18n';
import { type Action, Banner, type BannerProps } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { recorderPath, useOpenOverList } from '../shared/routes';
import { formatFrames } from '../shared/time';
import { useContinueInNewPart } from './continue-in-new-part';
import { messages } from './messages';

/** Something that happened without the user asking, with the next step where there is one. */
export function NoticeBanner({ notice }: { notice: Notice }) {
  const { notices, library, recovery } = useEngine();
  const t = useMessages(messages);
  const { tryAgain } = useMessages(common);
  const errors = useMessages(errorMessages);
  const open = useOpenOverList();
  const continueAction = useContinueInNewPart();
  const pathname = usePathname();
  const dismiss = () => notices.dismiss(notice);

  function openActions(dictationId: string): Action[] {
    const path = recorderPath(dictationId);
    const onPress = () => {
      dismiss();
      open(path);
    };
    return pathname === path ? [] : [{ label: t.open, onPress }];
  }

  function content(): BannerProps {
    switch (notice.kind) {
      case 'take-ended': {
        const { dictationId, reason } = notice;
        const actions = reason === 'limit' ? [continueAction(dictationId, dismiss)] : openActions(dictationId);
        return { tone: 'warning', title: t.stopped, message: t[reason], actions };
      }
      case 'take-cut-short':
        return {
          tone: 'error',
          title: t.cutShort,
          message: errors[notice.error.code],
          actions: openActions(notice.dictationId),
        };
      case 'take-unsaved': {
        const actions = [{ label: tryAgain, onPress: () => attempt(recovery.retry()) }];
        return { tone: 'error', title: t.unsaved, message: errors[notice.error.code], actions };
      }
      case 'take-recovered': {
        const message = t.recoveredDetail(library.find(notice.dictationId)?.name ?? '', formatFrames(notice.frames));
        return { tone: 'success', title: t.recovered, message, actions: openActions(notice.dictationId) };
      }
      case 'library-rebuilt': {
        const { dictations, tag, unsentFiles } = notice;
        const lines = [
          t.repairedDetail,
          dictations > 0 && t.rebuilt(dictations, tag),
          unsentFiles > 0 && t.unsentFiles,
        ];
        return { tone: 'warning', title: t.repaired, message: lines.filter(Boolean).join(' ') };
      }
      case 'failed':
        return { tone: 'error', message: errors[notice.error.code] };
    }
  }

  return <Banner {...content()} onDismiss={dismiss} />;
}
