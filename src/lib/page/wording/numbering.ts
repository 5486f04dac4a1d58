import { markerOf } from './markers';

const MOTION = /^제? ?\d+ ?호 ?(?:의안|안건)/;

const isMarkerOf = (number: number, marker: string) => marker.replace(/\D/g, '') === String(number);

/** Whether the item was typed with a number, so that the form leaves out its own. 3. 1절 is not item 3. */
export function isNumberedAsTyped(number: number, typed: string): boolean {
  const marker = markerOf(typed)?.text;
  if (marker === undefined) return MOTION.test(typed);
  return isMarkerOf(number, marker) || !/^\d+\. +\d{1,2}(?!\d)/.test(typed);
}

/** An item of a list. Continuation lines stay under the number that the form gives it. */
export const numberedItem = (number: number, typed: string) =>
  isNumberedAsTyped(number, typed) ? typed : `${number}. ${typed.replace(/\n/g, '\n    ')}`;

/** A table's row behind its No. cell, where the row's number stands as typed if it was typed too. */
export function numberedRow(number: number, [first = '', ...others]: string[]): string[] {
  const marker = markerOf(first)?.text ?? '';
  const rest = first.slice(marker.length);
  // Figures after the marker may belong to it, and more markers below make a list of their own.
  const standsAlone = /^\D/.test(rest) && !rest.split('\n').some(markerOf);
  return isMarkerOf(number, marker) && standsAlone
    ? [marker.trim(), rest, ...others]
    : [String(number), first, ...others];
}

/** 제1호 or No. 1: a document's number that needs no more words around it. */
export const isWordedNumber = (typed: string) => /^(?:no\b|제 ?\d)|\d ?호$/i.test(typed);
