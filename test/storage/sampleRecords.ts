import { foldForSearch } from '@/lib/search/foldForSearch';
import { END_OF_NAMES } from '@/lib/search/searchTerms';
import type {
  DocumentIndex,
  DocumentRecord,
  ExportRecord,
  IssuerProfile,
  LineItem,
  StoredDocument,
  Suggestion,
} from '@/types/document';

export const atMinute = (minute: number) => new Date(Date.UTC(2026, 0, 5, 9, minute)).toISOString();

type DocumentSketch = Partial<DocumentRecord> & Partial<DocumentIndex> & { items?: Partial<LineItem>[] };

/** The arguments of `upsertDocument`. */
export function sampleDocument(id: string, sketch: DocumentSketch = {}): [StoredDocument, DocumentIndex] {
  const { items = [], billing = null, searchText, imageNames = [], suggestions = [], ...rest } = sketch;
  const { total = null, ownTotal = total, customer = '', number = '', documentDate = null, ...record } = rest;
  const document: DocumentRecord = {
    id,
    templateId: 'quotation',
    templateVersion: 1,
    title: '가나상사 견적',
    titleTyped: false,
    values: {},
    vatMode: 'separate',
    status: 'draft',
    createdAt: atMinute(0),
    updatedAt: atMinute(0),
    lastExportedAt: null,
    sourceDocumentId: null,
    offersRenewal: false,
    ...record,
  };
  const lineItems = items.map((item, position) => ({
    id: `${id}-${position}`,
    documentId: id,
    position,
    name: '복사용지',
    spec: 'A4',
    unit: '박스',
    dateText: '',
    quantityText: '3',
    unitPriceText: '15,000',
    quantity: 3,
    unitPrice: 15000,
    amount: '45000',
    ...item,
  }));
  const linesOf = (values: unknown[]) => values.map((text) => `\n${foldForSearch(String(text))}`).join('');
  const names = [document.title, ...lineItems.map(({ name }) => name)];
  return [
    { document, lineItems },
    {
      searchText: searchText ?? linesOf(names) + END_OF_NAMES + linesOf(Object.values(document.values)),
      total,
      ownTotal,
      customer,
      number,
      documentDate,
      billing,
      imageNames,
      suggestions,
    },
  ];
}

export const sampleItem = (name: string, unitPrice = '15,000', spec = ''): Suggestion => ({
  kind: 'item',
  name,
  details: { spec, unit: '개', unitPrice, vatMode: 'separate' },
});

export const sampleExport = (documentId: string, minute: number, fileName = '견적서.pdf'): ExportRecord => ({
  id: `${documentId}-export-${minute}`,
  documentId,
  fileName,
  action: 'share',
  createdAt: atMinute(minute),
});

export const sampleProfile = (changes: Partial<IssuerProfile> = {}): IssuerProfile => ({
  companyName: '보기문구',
  bizNo: '000-00-00000',
  representative: '홍길동',
  phone: '02-000-0000',
  address: '서울시 보기구 예시로 1',
  businessType: '도소매',
  businessItem: '문구',
  fax: '',
  email: 'shop@example.com',
  bankName: '보기은행',
  accountNumber: '000-0000-0000',
  accountHolder: '홍길동',
  sealImagePath: null,
  defaultVatMode: 'separate',
  keepOfferAnswered: false,
  ...changes,
});
