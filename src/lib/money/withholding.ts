import { cutBelowTenWon } from './rounding';

export type Withholding = { incomeTax: bigint; localTax: bigint; netPay: bigint };

/** 소득세 at a rate in hundredths of a percent, 지방소득세 at a tenth of that tax, and what is left to pay. */
export function withholdingOn(total: bigint, rate: bigint): Withholding {
  const incomeTax = cutBelowTenWon((total * rate) / 10_000n);
  const localTax = cutBelowTenWon(incomeTax / 10n);
  return { incomeTax, localTax, netPay: total - incomeTax - localTax };
}

/** The least total that leaves `netPay`. Every amount has one, since a won more never leaves two more. */
export function totalBeforeWithholding(netPay: bigint, rate: bigint): bigint {
  let total = netPay;
  for (;;) {
    const shortfall = netPay - withholdingOn(total, rate).netPay;
    if (shortfall === 0n) return total;
    total += shortfall;
  }
}
