/** What an exported file says about itself. */
export interface FileInfo {
  title: string;
  author?: string;
  genre?: string;
  /** A case reference; players show it as the album. */
  collection?: string;
  comment?: string;
  keywords?: string;
  createdAt: number;
  /** In order, at distinct frames. */
  chapters: readonly { frame: number; title: string }[];
}
