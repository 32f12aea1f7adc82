import type { AppProcess } from '../device/app-process';

export const bufferOf = (samples: Float32Array, sampleRate: number) => ({
  length: samples.length,
  duration: samples.length / sampleRate,
  numberOfChannels: 1,
  sampleRate,
  getChannelData: () => samples,
});

/**
 * AudioEventHandlerRegistry.cpp. Events pass through a thread of their own, so they keep their order among
 * themselves but can arrive after a promise that was settled later. The handler is looked up on arrival.
 */
export function audioEvents(app: AppProcess) {
  const handlers = new Map<string, { name: string; handle(event): void }>();
  let lastId = 0;
  const afterTurns = (turns: number, task: () => void) => app.post(turns ? () => afterTurns(turns - 1, task) : task);
  return {
    addAudioEventListener(name: string, handle) {
      handlers.set(String(++lastId), { name, handle });
      return String(lastId);
    },
    removeAudioEventListener: (_name: string, id: string) => void handlers.delete(id),
    /** To one handler, or to all of that name. */
    dispatch(name: string, event: object = {}, to?: string) {
      afterTurns(4, () => {
        for (const [id, handler] of [...handlers])
          if (handler.name === name && (to ?? id) === id) handler.handle(event);
      });
    },
  };
}

export type AudioEvents = ReturnType<typeof audioEvents>;
