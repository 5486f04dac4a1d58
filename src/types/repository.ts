import type {
  DocumentIndex,
  DocumentSummary,
  ExportRecord,
  Favourite,
  IssuerProfile,
  StoredDocument,
  Suggestion,
} from './document';

export type DocumentQuery = {
  /** As typed. Every word must occur; empty matches all. */
  text: string;
  limit: number;
  /** The last row of the previous page. */
  after?: Pick<DocumentSummary, 'updatedAt' | 'id'>;
};

export type NumberQuery = {
  templateId: string;
  /** The key of the form's number field. */
  key: string;
  number: string;
  limit: number;
};

/** Calls run in the order they were made, each whole or not at all. They reject with a `StorageError`. */
export type Repository = {
  getDocument(id: string): Promise<StoredDocument | null>;
  /** Newest first. */
  listDocuments(query: DocumentQuery): Promise<DocumentSummary[]>;
  /** The form's documents that have exactly this number, newest first. */
  listNumbered(query: NumberQuery): Promise<Pick<DocumentSummary, 'id' | 'title'>[]>;
  /** An existing document keeps its `status` and `lastExportedAt`: only `recordExport` moves those. */
  upsertDocument(stored: StoredDocument, index: DocumentIndex): Promise<void>;
  deleteDocument(id: string): Promise<void>;

  /** Marks the document exported at the record's time. Does nothing if the document is gone. */
  recordExport(record: ExportRecord): Promise<void>;
  /** Newest first. No screen shows these; the contract tests check `recordExport` through it. */
  listExports(documentId: string): Promise<ExportRecord[]>;

  /** Newest first. */
  listFavourites(): Promise<Favourite[]>;
  upsertFavourite(favourite: Favourite): Promise<void>;
  deleteFavourite(templateId: string): Promise<void>;
  /** The forms of the most recently changed documents, each once. */
  listRecentTemplateIds(limit: number): Promise<string[]>;

  getProfile(): Promise<IssuerProfile | null>;
  upsertProfile(profile: IssuerProfile): Promise<void>;

  /** 1, 2, 3… per form and year; never the same twice. */
  takeNumber(templateId: string, year: number): Promise<number>;
  /**
   * Names from other documents that start with the typed letters or 초성, most recent first; an item once for each
   * 규격, with its latest price. A partner's details are merged from their documents, the newest value winning.
   */
  listSuggestions(query: {
    kind: Suggestion['kind'];
    text: string;
    exceptDocumentId: string;
    limit: number;
  }): Promise<Suggestion[]>;
  /** Every image that a document or the profile uses. */
  listImageNames(): Promise<string[]>;

  wipe(): Promise<void>;
};
