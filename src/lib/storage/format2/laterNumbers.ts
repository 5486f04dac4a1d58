/** Part of format 2: a certificate for many has a list of further numbers, each written as `number` is. */
export const laterNumbers = `
  ALTER TABLE documents ADD COLUMN later_numbers TEXT;
  CREATE INDEX documents_with_later_numbers ON documents (template_id) WHERE later_numbers IS NOT NULL;
`;
