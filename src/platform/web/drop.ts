import type { DropListener, PickedFile } from '@/core/ports/shell';

/** Without this, the browser would leave the app to show a dropped file. Dragged text is left alone. */
export function listenForDrops(listener: DropListener, picked: (file: File) => PickedFile): () => void {
  const listening = new AbortController();
  // Each element that is crossed sends an enter and a leave, and the next enter comes before the last leave.
  let depth = 0;
  const on = (type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (data: DataTransfer) => void) =>
    window.addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        handle(event.dataTransfer);
        listener.onOver(depth > 0);
      },
      { signal: listening.signal },
    );
  on('dragenter', () => depth++);
  on('dragleave', () => (depth = Math.max(0, depth - 1)));
  on('dragover', (data) => (data.dropEffect = 'copy'));
  on('drop', ({ files }) => {
    depth = 0;
    listener.onDrop([...files].map(picked));
  });
  return () => listening.abort();
}
