import { type ComponentType, createContext } from 'react';

/** `ResumeButton`, once it has loaded with the database. */
export const ResumeButtonContext = createContext<ComponentType<{ onOpen(id: string): void }> | undefined>(
  undefined,
);
