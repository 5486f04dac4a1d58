/** Part of format 2. The index holds all that `listBillingPapers` reads, so that the search texts stay on the disk. */
export const billingColumns = `
  ALTER TABLE documents ADD COLUMN billing TEXT;
  ALTER TABLE documents ADD COLUMN payment TEXT;
  CREATE INDEX billing_papers ON documents (template_id, id, title, billing, payment) WHERE billing IS NOT NULL;
`;
