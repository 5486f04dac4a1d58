/** What a finger drew: each stroke's points, at any scale. */
export type Strokes = [x: number, y: number][][];

/** Only the user's `own` outlasts a change to the paper. */
export type Signature = { strokes: Strokes; own: boolean };
