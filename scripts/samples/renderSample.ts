import type { FilledForm } from '@/lib/document/fillForm';
import { renderPages } from '@/lib/page/renderPages';

import { sampleImages } from './sampleImages';
import { serifFontUri } from '../templates/serifFont';

/** The app's own renderer, with the sample seal and photo. */
export const renderSample = (form: FilledForm) =>
  renderPages(form, {
    images: sampleImages,
    serifFont: form.template.layoutId === 'ceremonial' ? serifFontUri() : undefined,
  });
