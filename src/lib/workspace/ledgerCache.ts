import { placeInBooks } from '@/lib/billing/billingFigures';
import { type Ledger, ledgerOf } from '@/lib/billing/ledger';
import { INVOICE } from '@/lib/billing/papers';
import type { FilledForm } from '@/lib/document/fillForm';
import type { BillingPaper } from '@/types/billing';

/** Keeps the ledger in memory, so that a change reads one customer's invoices again and not thousands. */
export function createLedgerCache(readInvoices: (customer?: string) => Promise<BillingPaper[]>) {
  let invoices: Map<string, BillingPaper> | undefined;
  let ledger: Ledger | undefined;
  /** By id, each changed invoice as it now is; null if it is gone. */
  const changed = new Map<string, FilledForm | null>();

  async function read(): Promise<Ledger> {
    invoices ??= new Map((await readInvoices()).map((invoice) => [invoice.id, invoice]));
    for (const [id, form] of [...changed]) {
      const others = form ? await readInvoices(placeInBooks(form).customer) : [];
      const invoice = others.find((each) => each.id === id);
      if (invoice) invoices.set(id, invoice);
      if (invoice || invoices.delete(id)) ledger = undefined;
      if (changed.get(id) === form) changed.delete(id);
    }
    return (ledger ??= ledgerOf([...invoices.values()]));
  }

  return {
    read,
    noteChange(id: string, form: FilledForm | null) {
      if (!form || form.template.id === INVOICE) changed.set(id, form);
    },
    /** For when any of them may have changed. */
    forget() {
      invoices = ledger = undefined;
      changed.clear();
    },
  };
}
