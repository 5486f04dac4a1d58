/** A browser has only a buzz, which is too strong for this. */
export function hapticTick() {}
