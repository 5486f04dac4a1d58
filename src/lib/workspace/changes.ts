type Topic = 'documents' | 'favourites' | 'profile' | 'wipe';

/** Tells the screens when what they show has changed. */
export function createChanges() {
  const listeners: Record<Topic, Set<() => void>> = {
    documents: new Set(),
    favourites: new Set(),
    profile: new Set(),
    wipe: new Set(),
  };
  return {
    announce: (topic: Topic) => listeners[topic].forEach((listener) => listener()),
    subscribe(topic: Topic, listener: () => void): () => void {
      listeners[topic].add(listener);
      return () => listeners[topic].delete(listener);
    },
  };
}
