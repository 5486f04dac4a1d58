import { billingColumns } from './format2/billingColumns';
import { itemsBySpec } from './format2/itemsBySpec';
import { laterNumbers } from './format2/laterNumbers';
import { listColumns } from './format2/listColumns';
import { untouchedColumn } from './format2/untouchedColumn';

/** Entry n takes a database from `user_version` n to n + 1. A released entry never changes. */
export const migrations: readonly string[] = [
  `
  CREATE TABLE documents (
    id TEXT NOT NULL UNIQUE,
    template_id TEXT NOT NULL,
    title TEXT NOT NULL,
    status TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    last_exported_at TEXT,
    total TEXT,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX documents_by_time ON documents (updated_at, id);
  CREATE INDEX documents_by_template ON documents (template_id, updated_at);

  CREATE TABLE document_contents (
    document_id TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
    content TEXT NOT NULL
  ) STRICT;

  CREATE TABLE line_items (
    document_id TEXT REFERENCES documents (id) ON DELETE CASCADE,
    position INTEGER,
    item TEXT NOT NULL,
    PRIMARY KEY (document_id, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE document_images (
    document_id TEXT REFERENCES documents (id) ON DELETE CASCADE,
    name TEXT,
    PRIMARY KEY (document_id, name)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX document_images_by_name ON document_images (name);

  CREATE TABLE export_records (
    id TEXT PRIMARY KEY,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    file_name TEXT NOT NULL,
    action TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX export_records_by_document ON export_records (document_id);

  CREATE TABLE suggestion_names (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    keys TEXT NOT NULL,
    UNIQUE (name, kind)
  ) STRICT;

  CREATE TABLE suggestion_uses (
    name_id INTEGER REFERENCES suggestion_names (id),
    used_at TEXT,
    document_id TEXT REFERENCES documents (id) ON DELETE CASCADE,
    details TEXT NOT NULL,
    PRIMARY KEY (name_id, used_at, document_id)
  ) STRICT, WITHOUT ROWID;
  CREATE UNIQUE INDEX suggestion_uses_by_document ON suggestion_uses (document_id, name_id);

  CREATE TABLE favourites (
    template_id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE issuer_profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    seal_image TEXT,
    profile TEXT NOT NULL
  ) STRICT;

  CREATE TABLE document_numbers (
    template_id TEXT,
    year INTEGER,
    last_number INTEGER NOT NULL,
    PRIMARY KEY (template_id, year)
  ) STRICT, WITHOUT ROWID;
  `,
  [itemsBySpec, listColumns, laterNumbers, billingColumns, untouchedColumn].join(';'),
];
