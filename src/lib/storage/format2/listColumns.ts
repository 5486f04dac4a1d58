/**
 * Part of format 2: what the list filters by and adds up, and the number. Only a form can tell these from a
 * document's values, so every document is marked stale, for the workspace to index again.
 */
export const listColumns = `
  ALTER TABLE documents ADD COLUMN own_total TEXT;
  ALTER TABLE documents ADD COLUMN customer TEXT NOT NULL DEFAULT '""';
  ALTER TABLE documents ADD COLUMN number TEXT NOT NULL DEFAULT '""';
  ALTER TABLE documents ADD COLUMN document_date TEXT;
  CREATE INDEX documents_by_customer ON documents (customer, updated_at);
  CREATE INDEX documents_by_number ON documents (template_id, number);

  CREATE TABLE stale_documents (
    position INTEGER PRIMARY KEY,
    document_id TEXT NOT NULL UNIQUE REFERENCES documents (id) ON DELETE CASCADE
  ) STRICT;
  INSERT INTO stale_documents (document_id) SELECT id FROM documents ORDER BY updated_at, id;
`;
