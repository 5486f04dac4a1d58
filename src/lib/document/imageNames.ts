import type { Draft, Values } from '@/types/document';

/** Names come back from stored documents, and a damaged one must not point outside the folder. */
export const isImageName = (name: string): boolean => /^[\w-]+\.(png|jpeg)$/.test(name);

/** Goes by the value, not the field, so that an image under a key that the template dropped is kept too. */
export const imageNamesIn = (values: Values): string[] => [
  ...new Set(Object.values(values).map(String).filter(isImageName)),
];

/** With the seals that it does not print but may restore or hand on. */
export const imageNamesHeldBy = ({ values, replacedDetails = {}, handedOn = {} }: Draft): string[] => [
  ...new Set([values, replacedDetails, handedOn].flatMap(imageNamesIn)),
];
