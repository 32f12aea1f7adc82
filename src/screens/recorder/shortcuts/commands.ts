import type { Editor } from '@/core/editing/editor';
import { type Direction, LISTENING_SPEEDS } from '@/core/editing/transport';
import type { Engine } from '@/core/engine';
import { attempt } from '../../shared/attempt';
import { openSendSheet } from '../../shared/dictation-sheet/actions';
import { startRecording } from '../../shared/start-recording';
import { setMark } from '../marks/set-mark';
import type { Action } from './keys';

/** What a key does as it goes down. It may give back what is to happen if it is let go after being held. */
export type Command = () => void | (() => void);

export function commandsFor(engine: Engine, editor: Editor): Record<Action, Command> {
  const { transport, state } = editor;
  const pause = () => attempt(transport.pause());
  const play = () => attempt(transport.play());

  const toggle = (running: () => boolean, start: () => void) => () => {
    if (running()) return pause();
    start();
    return pause;
  };
  const wind = (direction: Direction) => () => {
    const afterwards = transport.listening ? play : pause;
    attempt(transport.wind(direction));
    return afterwards;
  };
  const changeSpeed = (step: Direction) => () => {
    const speed = LISTENING_SPEEDS[LISTENING_SPEEDS.indexOf(engine.settings.values.playbackSpeed) + step];
    if (speed) attempt(transport.setSpeed(speed));
  };
  /** As on the screen, these wait until the take is closed. */
  const betweenTakes = (work: () => Promise<void>) => () => {
    if (!transport.liveTake()) attempt(work());
  };

  return {
    record: toggle(
      () => transport.capturing,
      () => startRecording(editor),
    ),
    play: toggle(() => transport.listening, play),
    stop: () => attempt(transport.stop()),
    rewind: wind(-1),
    fastForward: wind(1),
    toStart: () => attempt(transport.seek(0)),
    toEnd: () => attempt(transport.seek(Infinity)),
    slower: changeSpeed(-1),
    faster: changeSpeed(1),
    mode: () => attempt(editor.setMode(state.getState().mode === 'insert' ? 'overwrite' : 'insert')),
    mark: () => setMark(editor),
    previousMark: () => attempt(transport.seekMark(-1)),
    nextMark: () => attempt(transport.seekMark(1)),
    undo: betweenTakes(() => editor.undo()),
    redo: betweenTakes(() => editor.redo()),
    send: () => attempt(openSendSheet(engine, editor.dictationId)),
  };
}
