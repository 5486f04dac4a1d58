import type { BillingPaper, Payment } from './billing';
import type {
  DocumentIndex,
  DocumentSummary,
  ExportRecord,
  Favourite,
  IndexedDocument,
  IssuerProfile,
  StoredDocument,
  Suggestion,
} from './document';

export type StatusFilter = 'draft' | 'exported';

export type DocumentFilter = {
  /** As typed. Every word must occur; empty matches all. */
  text: string;
  id?: string;
  /** Only these, whatever else matches. */
  among?: string[];
  templateId?: string;
  /** Any of these names, exactly as typed. */
  customers?: string[];
  status?: StatusFilter;
  untouched?: boolean;
};

export type DocumentQuery = DocumentFilter & {
  limit: number;
  /** The last row of the previous page. */
  after?: Pick<DocumentSummary, 'rank' | 'updatedAt' | 'id'>;
};

export type Tally = {
  count: number;
  /** Of the papers' own totals, in won. Null unless the filter names one form, and that has prices. */
  sum: string | null;
  /** Some row shows another amount than its own total, as when a balance was brought forward. */
  differsFromListed: boolean;
};

/** Those that some document has, the most recently used first. */
export type FilterChoices = { templateIds: string[]; customers: string[] };

/** `customer` is as `BillingFigures` has it. */
export type BillingQuery = { templateId: string; customer?: string; among?: string[] };

export type NumberQuery = { templateId: string; numbers: string[]; exceptId: string };

/** An untouched draft that is about to go, and the number that it was given. */
export type Replaced = { id: string; number: string };

/** Throws `unreadableDocument` for a document that it cannot index. */
export type Indexer = (stored: StoredDocument) => DocumentIndex;

/** Edits that could not be written. A call that takes them answers as if they had been. */
type Unsaved = IndexedDocument[];

/** Calls run in the order they were made, each whole or not at all. They reject with a `StorageError`. */
export type Repository = {
  getDocument(id: string): Promise<StoredDocument | null>;
  /** By rank, and then newest first. */
  listDocuments(query: DocumentQuery, unsaved?: Unsaved): Promise<DocumentSummary[]>;
  tallyDocuments(filter: DocumentFilter, unsaved?: Unsaved): Promise<Tally>;
  listFilterChoices(unsaved?: Unsaved): Promise<FilterChoices>;
  /** The newest other document of the form that prints one of these numbers, and the first that it shares. */
  findNumbered(query: NumberQuery, unsaved?: Unsaved): Promise<{ title: string; number: string } | null>;
  /** An existing document keeps its `status` and `lastExportedAt`: only `recordExport` moves those. */
  upsertDocument(stored: StoredDocument, index: DocumentIndex): Promise<void>;
  deleteDocument(...ids: string[]): Promise<void>;

  /** How many documents still have the index that an earlier format gave them. */
  countStale(): Promise<number>;
  /** Indexes the oldest of those again. One that is unreadable stays as it is, and is stale no longer. */
  reindexStale(limit: number, indexOf: Indexer): Promise<void>;

  /** Marks the document exported at the record's time, and its later numbers taken. Does nothing if it is gone. */
  recordExport(record: ExportRecord): Promise<void>;

  /** In no order. A paper with no `billing` in its index is left out. */
  listBillingPapers(query: BillingQuery, unsaved?: Unsaved): Promise<BillingPaper[]>;
  /** No save changes it, and it changes nothing else. Does nothing if the document is gone. */
  setPayment(id: string, payment: Payment | null): Promise<void>;

  /** Newest first. */
  listFavourites(): Promise<Favourite[]>;
  upsertFavourite(favourite: Favourite): Promise<void>;
  deleteFavourite(templateId: string): Promise<void>;
  /** The forms of the most recently changed documents, each once. */
  listRecentTemplateIds(limit: number): Promise<string[]>;

  getProfile(): Promise<IssuerProfile | null>;
  upsertProfile(profile: IssuerProfile): Promise<void>;

  /** 1, 2, 3… per form and year, past any that a document has. Only a replaced draft's, if last, comes twice. */
  takeNumber(templateId: string, year: number, unsaved?: Unsaved, replaced?: Replaced): Promise<number>;
  /**
   * Names from other documents that start with the typed letters or 초성, most recent first; an item once for each
   * 규격, with its latest price. A partner's details are merged from their documents, the newest value winning.
   */
  listSuggestions(query: {
    kind: Suggestion['kind'];
    text: string;
    exceptDocumentId: string;
    /** People are then taken from papers of these forms only. */
    templateIds?: string[];
    /** Items then come with prices that the user paid, and otherwise with those that they charged. */
    buying?: boolean;
    limit: number;
  }): Promise<Suggestion[]>;
  /** Every image that a document or the profile uses. */
  listImageNames(): Promise<string[]>;

  wipe(): Promise<void>;
};
