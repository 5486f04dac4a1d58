/** A phone has no such event: its boxes pass a paste on as a change of their text. */
export const onPasteInto = (_fieldName: string, _takeOver: (pasted: string) => boolean) => () => {};
