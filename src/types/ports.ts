import type { ExportAction } from './document';
import type { Fonts, Layout } from './marks';
import type { Repository } from './repository';
import type { PictureKind } from './template';

/**
 * `unknown`: the system dialog does not say whether the user went through with it.
 * `needsTap`: the PDF is ready, but took so long that the browser wants a new tap before it opens a dialog.
 */
export type ExportOutcome = 'done' | 'cancelled' | 'unknown' | 'needsTap';

export type ExportJob = {
  documentId: string;
  /** The pages twice over: a phone and a printer take the HTML, and the browser's PDF the marks. */
  html: string;
  layout: Layout;
  fonts: Fonts;
  fileName: string;
  landscape: boolean;
  /** The pressed button in window coordinates; an iPad's share sheet points at it. */
  anchor?: { x: number; y: number; width: number; height: number };
};

export type Exporter = {
  /** What this platform offers, in button order. */
  actions: readonly ExportAction[];
  /** One line to show before saving, where the system's dialog needs explaining. */
  saveHint: string | null;
  /** Starts on the PDF of pages that are on show, ahead of the tap. Gives a way to call that off. */
  prepare?(layout: Layout, fonts: Fonts): () => void;
  /**
   * `onPresented` fires once the PDF is made and the system's dialog is about to open. From then on the
   * promise may never settle, so nothing may stay locked on it.
   */
  run(action: ExportAction, job: ExportJob, onPresented: () => void): Promise<ExportOutcome>;
  /** Removes a document's cached PDF, unless a system dialog may still be reading it. */
  forget(documentId: string): Promise<void>;
  /** Removes every cached file. For start-up and 모든 데이터 삭제. */
  sweep(): Promise<void>;
};

/** Each can take seconds, and rejects with an `ImageError`. */
export type ChosenPicture = {
  /** A seal's `data:` URI with the paper removed, for the user to see before anything is stored. */
  preview?: Promise<string>;
  /** Makes it small, and gives its name. */
  store(): Promise<string>;
};

/** Images are small, immutable and known by a relative name. */
export type ImageStore = {
  /** Null when cancelled. Rejects with an `ImageError`. */
  choose(kind: PictureKind): Promise<ChosenPicture | null>;
  /** A `data:` URI, or null when the image is missing. */
  read(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
};

export type Installation = {
  /** Asks the system to keep the app and its data on the device, and says what it granted. Never rejects. */
  secure(): Promise<{ worksOffline: boolean; keepsData: boolean }>;
};

/** Keeps what is not saved yet, should the app be closed before a save can finish. */
export type RescueStore = {
  /** What the last run left, unchecked. */
  read(): unknown;
  /** Replaces the copy before it returns. Null removes it. */
  keep(copy: object | null): void;
};

export type Ports = {
  /** Rejects with a `StorageError`. */
  openRepository(onUpgrade?: OnUpgrade): Promise<Repository>;
  exporter: Exporter;
  images: ImageStore;
  rescueStore: RescueStore;
  now(): Date;
  newId(): string;
};

/** Called before the tables of an earlier format are changed, which takes seconds in a large archive. */
export type OnUpgrade = (documentCount: number) => void;
