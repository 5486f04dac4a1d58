/** iOS's print dialog, iOS's folder picker and Android's folder picker, in that order. */
const cancelCodes: unknown[] = ['ERR_PRINT_INCOMPLETE', 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** These dialogs report a cancel by rejecting. Here it becomes null. */
export async function unlessCancelled<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (cancelCodes.includes((error as { code?: unknown } | null)?.code)) return null;
    throw error;
  }
}
