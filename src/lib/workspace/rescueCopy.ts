import { fillForm } from '@/lib/document/fillForm';
import { migrations } from '@/lib/storage/migrations';
import type { Draft, IssuerProfile } from '@/types/document';

import type { DraftKeeper } from './draftKeeper';
import type { ProfileKeeper, UnsavedProfile } from './profileKeeper';

/** What the database does not have yet. */
type RescueCopy = { format: number; drafts: Draft[]; profile: UnsavedProfile | null };

export function rescueCopyOf(drafts: DraftKeeper, profile: ProfileKeeper): RescueCopy | null {
  const copy = { format: migrations.length, drafts: drafts.heldDrafts(), profile: profile.unsaved() };
  return copy.drafts.length > 0 || copy.profile ? copy : null;
}

/** No migration reaches a copy, so one in another release's format is left out. */
function isCurrent(kept: unknown): kept is RescueCopy {
  const { format, drafts } = (kept ?? {}) as Partial<RescueCopy>;
  return format === migrations.length && Array.isArray(drafts);
}

const textOf = (profile: IssuerProfile) => JSON.stringify(Object.entries(profile).sort());

async function restoreDraft(draft: Draft, drafts: DraftKeeper) {
  const stored = await drafts.open(draft.id);
  if (!stored || stored.draft.updatedAt >= draft.updatedAt) return;
  const { status, lastExportedAt } = stored.draft;
  drafts.hold(fillForm(stored.template, { ...draft, status, lastExportedAt }));
}

async function restoreProfile({ profile, replaces }: UnsavedProfile, keeper: ProfileKeeper) {
  if (replaces.map(textOf).includes(textOf(keeper.current()))) keeper.hold(profile);
}

/**
 * Holds the last run's unsaved edits again. A crash can leave an old copy behind, so an edit is taken only if
 * what it changed is still there and has not changed since. A part that cannot be read stops no other.
 */
export async function restoreRescueCopy(kept: unknown, drafts: DraftKeeper, profile: ProfileKeeper) {
  if (!isCurrent(kept)) return;
  for (const draft of kept.drafts) await Promise.allSettled([restoreDraft(draft, drafts)]);
  if (kept.profile) await Promise.allSettled([restoreProfile(kept.profile, profile)]);
}
