import { useRef } from 'react';
import { useCompetingGestures, usePanGesture, usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import type { Editor } from '@/core/editing/editor';
import { TARGET } from '@/ui';
import { clampZoom, frameAt, framesIn, type Scale, xOf } from './scale';
import { useScrub } from './use-scrub';

interface GestureOptions extends Omit<Scale, 'centre'> {
  editor: Editor;
  enabled: boolean;
  onZoom(framesPerBar: number): void;
}

/** A drag moves the sound under the playhead, or a handle of the selection. A tap goes there, and a pinch zooms. */
export function useWaveformGestures({ editor, enabled, onZoom, ...size }: GestureOptions) {
  const scrub = useScrub(editor);
  /** `fixedEnd` is the end of the selection that stays while the other is dragged. */
  const drag = useRef<{ start: number; fixedEnd?: number }>({ start: 0 });
  const zoomAtStart = useRef(size.framesPerBar);
  const scaleNow = (): Scale => ({ ...size, centre: editor.transport.position() });

  function grabbedAt(x: number): typeof drag.current {
    const scale = scaleNow();
    const { selection } = editor.state.getState();
    if (!selection) return { start: scale.centre };
    const distance = (frame: number) => Math.abs(xOf(frame, scale) - x);
    const { from, to } = selection;
    const [start, fixedEnd] = distance(from) <= distance(to) ? [from, to] : [to, from];
    return distance(start) <= TARGET * 0.6 ? { start, fixedEnd } : { start: scale.centre };
  }

  const pan = usePanGesture({
    enabled,
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetX: [-4, 4],
    onBegin: ({ x }) => {
      drag.current = grabbedAt(x);
    },
    onActivate: () => {
      if (drag.current.fixedEnd === undefined) scrub.begin();
    },
    onUpdate: ({ translationX }) => {
      const { start, fixedEnd } = drag.current;
      const moved = framesIn(translationX, size.framesPerBar);
      if (fixedEnd === undefined) scrub.moveTo(start - moved);
      else if (editor.transport.snap(start + moved) !== fixedEnd) editor.select({ from: fixedEnd, to: start + moved });
    },
    onDeactivate: () => {
      if (drag.current.fixedEnd === undefined) scrub.end();
    },
  });

  const tap = useTapGesture({
    enabled,
    disableReanimated: true,
    maxDistance: 4,
    onActivate: ({ x }) => scrub.moveTo(frameAt(x, scaleNow())),
  });

  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: () => {
      zoomAtStart.current = size.framesPerBar;
    },
    onUpdate: ({ scale }) => onZoom(clampZoom(zoomAtStart.current / scale)),
  });

  return useCompetingGestures(pinch, pan, tap);
}
