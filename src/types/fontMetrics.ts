export type FontFile = { name: string; widths: { ems: number; characters: string }[] };

/**
 * What `npm run templates` reads from a face, so that layout needs no font. The files of the commonest
 * characters come first, and no character is in two of them.
 */
export type FaceMetrics = FontFile[];
