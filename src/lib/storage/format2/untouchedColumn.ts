/** Part of format 2. Version 1.1.0 did not note a preview, so none of its drafts counts as untouched. */
export const untouchedColumn = `
  ALTER TABLE documents ADD COLUMN untouched INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX untouched_documents ON documents (template_id, updated_at, id) WHERE untouched = 1;
`;
