import { ask } from '@/shell/sheet';

import { PasteForm, type PasteRequest } from './PasteForm';

/** Opens the sheet that reads pasted or typed lines as rows. */
export const askForRows = (title: string, request: PasteRequest) =>
  ask(title, (close) => <PasteForm request={request} onDone={close} />);
