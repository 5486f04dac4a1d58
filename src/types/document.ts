import type { BillingFigures, Standing } from './billing';
import type { Person } from './person';
import type { Signature, Strokes } from './signature';
import type { Meaning, ProfileKey, VatMode } from './template';

export type StoredValue = string | number | boolean | null;

/** Text as typed. A repeating section's cells are `career.0.company`, its length `career.rows`. */
export type Values = Record<string, StoredValue>;

/** As the original read when it was copied. */
export type CopiedFrom = { subject: string; date: string };

export type DocumentRecord = {
  id: string;
  templateId: string;
  templateVersion: number;
  title: string;
  /** Until then the title follows the customer or subject. */
  titleTyped: boolean;
  /** The customer or subject that a copy began with. It stays "… 사본" for as long as that is the same. */
  nameWhenCopied?: string;
  /** For pointing out what a copy still says of its original. */
  copiedFrom?: CopiedFrom;
  values: Values;
  vatMode: VatMode;
  status: 'draft' | 'exported';
  createdAt: string;
  updatedAt: string;
  lastExportedAt: string | null;
  sourceDocumentId: string | null;
  /** A copy that has not yet been given, or refused, today's date and a new number. */
  offersRenewal: boolean;
  /** By field, the issuer's details that today's profile replaced, until the user has answered the notice. */
  replacedDetails?: Values;
  /** By meaning, what a carry-over brought that this form has no field for, and the two parties' names. */
  handedOn?: Values;
  /** By signing line. Apart from `values`, so that nothing searches, suggests or carries them over. */
  signatures?: Record<string, Signature>;
  /** Started blank and never used since, so the next paper of its form takes its place. 1.1.0 marked none. */
  untouched?: true;
  /** Absent from what version 1.1.0 stored, which read some texts that are now asked about. */
  asksWhenInDoubt?: true;
};

/** A document in memory. Its line items sit in `values` as the rows of `items`, like any other rows. */
export type Draft = DocumentRecord;

export type LineItem = {
  id: string;
  documentId: string;
  position: number;
  name: string;
  spec: string;
  unit: string;
  /** The three texts are as typed, valid or not. */
  dateText: string;
  quantityText: string;
  unitPriceText: string;
  /** Null where the text is empty or unreadable. */
  quantity: number | null;
  unitPrice: number | null;
  /** Whole won in decimal digits, because the largest line is past 2^53. */
  amount: string | null;
};

export type StoredDocument = { document: DocumentRecord; lineItems: LineItem[] };

export type Suggestion =
  | { kind: 'person'; name: string; details: Person }
  | { kind: 'partner'; name: string; details: Partial<Record<Meaning, string>> }
  | {
      kind: 'item';
      name: string;
      details: {
        spec: string;
        unit: string;
        unitPrice: string;
        vatMode: VatMode;
        taxFree?: true;
        /** The price is one that the user paid, as on a 발주서. */
        bought?: true;
      };
    };

/** Derived at each save, so that lists and look-ups never read a whole document. */
export type DocumentIndex = {
  /** One text to a line, each through `foldForSearch`: the names, `END_OF_NAMES`, and the rest. */
  searchText: string;
  /** The amount at the head of the page, as whole won in decimal digits; null for a form without prices. */
  total: string | null;
  /** The paper's own 합계, whatever was owed before or has been paid. */
  ownTotal: string | null;
  /** Both are empty where the paper has none. */
  customer: string;
  number: string;
  /** Those of the sheets after the first, in a certificate for many. */
  laterNumbers?: string[];
  /** 2027-01-06 */
  documentDate: string | null;
  billing: BillingFigures | null;
  imageNames: string[];
  suggestions: Suggestion[];
};

export type IndexedDocument = { document: DocumentRecord; index: DocumentIndex };

export type DocumentSummary = Pick<
  DocumentRecord,
  'id' | 'templateId' | 'title' | 'status' | 'updatedAt' | 'lastExportedAt'
> &
  Pick<DocumentIndex, 'total' | 'customer' | 'number' | 'documentDate'> & {
    /** 0 if a search found it outside its title, form, customer and items; otherwise 1. */
    rank: number;
    /** Where a 청구서 or 거래명세서 stands with its money. The workspace adds it. */
    standing?: Standing;
  };

export type Favourite = { templateId: string; createdAt: string };

export type ProfileTextKey = Exclude<ProfileKey, 'sealImagePath' | 'logoImagePath'>;

/** What a paper may offer for keeping in the profile. */
export type ProfilePart = 'company' | 'account' | 'seal' | 'person';

export type IssuerProfile = Record<ProfileTextKey, string> & {
  /** A name in the image store, never an absolute path. */
  sealImagePath: string | null;
  logoImagePath?: string | null;
  /** The user's own. It goes on a paper only when asked for there. */
  signature?: Strokes;
  /** The 결재란 that new papers start with, in place of their form's. Empty for none at all. */
  approvalTitles?: string[];
  defaultVatMode: VatMode;
  /** The editor offers only once to keep a typed company as the profile. */
  keepOfferAnswered: boolean;
  /** The user's own details, for the forms that have a `writer`. Version 1.1.0 stored nothing from here on. */
  person?: Person;
  personOfferAnswered?: boolean;
  accountOfferAnswered?: boolean;
  sealOfferAnswered?: boolean;
  /** What has had no answer of the last offer that a preview showed. */
  passedOverOffer?: { documentId: string; parts: ProfilePart[] };
};

export type ExportAction = 'file' | 'share' | 'print';

export type ExportRecord = {
  id: string;
  documentId: string;
  fileName: string;
  action: ExportAction;
  createdAt: string;
};
