import { Asset } from 'expo-asset';

import { thumbnailAssets } from '@/templates/generated/thumbnailAssets';
import { theme } from '@/theme/theme';

/** The browser's own element, since `Image` would fetch every card's picture at start-up. */
export function Thumbnail({ templateId }: { templateId: string }) {
  const picture = thumbnailAssets[`${templateId}.webp`]?.();
  return (
    <img
      alt=""
      loading="lazy"
      decoding="async"
      fetchPriority="low"
      draggable={false}
      src={picture ? Asset.fromModule(picture).uri : undefined}
      {...theme.size.thumbnail}
    />
  );
}
