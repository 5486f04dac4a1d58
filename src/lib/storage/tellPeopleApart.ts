import type { Person, PersonDetail } from '@/types/person';

/** Two people of one name hardly ever share one of these. They may well share a 소속 or a 직위. */
const IDENTIFYING: PersonDetail[] = ['birth', 'staffNumber', 'phone', 'email', 'address'];

/** These do not change, so whoever differs in one is somebody else. */
const LASTING: PersonDetail[] = ['name', 'birth', 'staffNumber'];

/** One person's papers, newest first. */
type Papers = Person[];

const merged = (papers: Papers): Person => Object.assign({}, ...[...papers].reverse());

const differ = (a: Person, b: Person) => LASTING.some((key) => a[key] && b[key] && a[key] !== b[key]);

const belongsTo = (papers: Papers, person: Person) =>
  !papers.some((paper) => differ(paper, person)) &&
  papers.some((paper) => IDENTIFYING.some((key) => paper[key] && paper[key] === person[key]));

const addsNothingTo = (known: Person, person: Person) =>
  Object.entries(person).every(([key, text]) => known[key as PersonDetail] === text);

/**
 * The people behind what papers say of them, given newest first. Papers are put together, the newest detail
 * winning, only where they are known to be about one person: it is better to offer someone twice than to give
 * them a namesake's birth date.
 */
export function tellPeopleApart(newestFirst: Person[]): Person[] {
  const groups: Papers[] = [];
  for (const person of newestFirst) {
    const [papers, another] = groups.filter((group) => belongsTo(group, person));
    // A phone number that two namesakes share does not say whose paper this is.
    if (papers && !(another && differ(merged(papers), merged(another)))) papers.push(person);
    else groups.push([person]);
  }
  const isCovered = (group: Papers) =>
    groups.some(
      (other) => other !== group && [merged(other), ...other].some((it) => addsNothingTo(it, merged(group))),
    );
  // One at a time, so that of two that say the same, one stays.
  for (const group of [...groups].reverse()) if (isCovered(group)) groups.splice(groups.indexOf(group), 1);
  return groups.map(merged);
}
