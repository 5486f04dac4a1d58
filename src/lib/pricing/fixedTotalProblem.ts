import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { cautionOf, errorOf, type Problem } from '@/lib/fields/parsedValue';
import { formatWon, groupDigits } from '@/lib/money/digits';
import { outgrownReduction } from '@/lib/reuse/agreedReductions';

/** People say 300 for 300만 원, and a number pad makes it easy to drop a zero. */
function missingZeros(typed: bigint, reached: bigint): Problem | undefined {
  if (typed === 0n || typed * 10n > reached) return undefined;
  let likely = typed;
  while (likely * 10n <= reached) likely *= 10n;
  return {
    ...cautionOf(`조정하기 전의 합계는 ${formatWon(reached)}입니다. 자릿수가 맞는지 확인해 주십시오.`),
    answers: [{ label: formatWon(likely), text: groupDigits(likely) }],
  };
}

/** What is wrong or unlikely about a readable 맞출 합계. */
export function fixedTotalProblem(form: FilledForm): Problem | undefined {
  const { state, totalBeforeRounding: reached } = form.pricing();
  const { hundredths } = readMeaning(form, 'fixedTotal');
  if (hundredths === undefined) return undefined;
  if (state === 'fixedTotalTooLarge')
    return {
      ...errorOf(`조정하기 전의 합계인 ${formatWon(reached)}보다 클 수 없습니다.`),
      answers: [{ label: '지우기', text: '' }],
    };
  if (state !== 'priced') return undefined;
  return outgrownReduction(form, 'fixedTotal') ?? missingZeros(hundredths / 100n, reached);
}
