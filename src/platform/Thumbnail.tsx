import { Image } from 'react-native';

import { thumbnailAssets } from '@/templates/generated/thumbnailAssets';
import { theme } from '@/theme/theme';

/** A form's paper, as `npm run templates` drew it. */
export function Thumbnail({ templateId }: { templateId: string }) {
  return (
    <Image
      aria-hidden
      source={thumbnailAssets[`${templateId}.webp`]?.()}
      fadeDuration={0}
      style={theme.size.thumbnail}
    />
  );
}
