import type { FileReader } from './files';

/** A file in the app's folder, with the name and type under which it leaves. */
export interface NamedFile {
  path: string;
  name: string;
  mimeType: string;
}

/** A file from outside the app. Closing it removes any copy that the system made. */
export interface PickedFile extends FileReader {
  readonly name: string;
}

export interface DropListener {
  /** Whether files are being dragged over the window. */
  onOver(isOver: boolean): void;
  onDrop(files: PickedFile[]): void;
}

/** The system's own sheets and pickers. Calls reject as those of `Files` do. */
export interface Shell {
  /** Opens the share sheet; a browser that cannot share files downloads instead. */
  share(file: NamedFile): Promise<void>;
  /** Saves the file where the user chooses, and may take it from the app's folder. False if they cancel. */
  save(file: NamedFile): Promise<boolean>;
  /** Null if the user cancels. */
  pick(kind: 'audio' | 'backup' | 'key'): Promise<PickedFile | null>;
  /** Absent where nothing can be dropped. Returns the function that stops listening. */
  listenForDrops?: (listener: DropListener) => () => void;
  /** Absent where a page cannot open the system's settings. */
  openSystemSettings?: () => Promise<void>;
}
