import { jsonTable } from '../store/json-table';
import type { JobDetails } from './details';

export type DeliveryStatus = 'none' | 'queued' | 'sent' | 'handed-over' | 'saved-locally' | 'failed';

/** All that the list needs. A dictation's history is read when it opens. */
export interface Dictation {
  id: string;
  name: string;
  createdAt: number;
  updatedAt: number;
  /** When it was moved to Recently deleted. */
  deletedAt: number | null;
  /** The current version's number; null until something is recorded. */
  version: number | null;
  /** The last version that Redo can reach. The way there, like the way back, follows the versions' parents. */
  redoTip: number | null;
  nextVersion: number;
  frames: number;
  tagIds: readonly string[];
  details: JobDetails;
  /** Stored, because folding 10,000 names would hold up the first keystroke. */
  searchKey: string;
  deliveryStatus: DeliveryStatus;
  /** The version that last went out; null again once its marks or job details change. */
  sentVersion: number | null;
}

export interface Tag {
  id: string;
  label: string;
}

export const dictationTable = jsonTable<Dictation>('dictations', {
  id: 'key',
  name: 'value',
  createdAt: 'value',
  updatedAt: 'value',
  deletedAt: 'value',
  version: 'value',
  redoTip: 'value',
  nextVersion: 'value',
  frames: 'value',
  tagIds: 'json',
  details: 'json',
  searchKey: 'value',
  deliveryStatus: 'value',
  sentVersion: 'value',
});

export const tagTable = jsonTable<Tag>('tags', { id: 'key', label: 'value' });

export function blankDictation(id: string, name: string, createdAt: number): Dictation {
  return {
    id,
    name,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    version: null,
    redoTip: null,
    nextVersion: 0,
    frames: 0,
    tagIds: [],
    details: {},
    searchKey: '',
    deliveryStatus: 'none',
    sentVersion: null,
  };
}
