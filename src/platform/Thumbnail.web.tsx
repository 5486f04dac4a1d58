import { theme } from '@/theme/theme';

/** The browser's own element, since `Image` would fetch every card's picture at start-up. */
export function Thumbnail({ templateId }: { templateId: string }) {
  return (
    <img
      alt=""
      loading="lazy"
      decoding="async"
      fetchPriority="low"
      draggable={false}
      src={`thumbnails/${templateId}.webp`}
      {...theme.size.thumbnail}
    />
  );
}
