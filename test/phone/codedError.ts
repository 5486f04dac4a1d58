/** What a rejected native call looks like in JavaScript. */
export function codedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
