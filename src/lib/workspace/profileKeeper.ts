import { EMPTY_PROFILE } from '@/lib/profile/profile';
import type { IssuerProfile } from '@/types/document';
import type { Repository } from '@/types/repository';

/** A profile that is not written yet, with each one that the database may hold in its place. */
export type UnsavedProfile = { profile: IssuerProfile; replaces: IssuerProfile[] };

export type ProfileKeeper = Awaited<ReturnType<typeof createProfileKeeper>>;

/** The profile in memory, which waits for the next save if it could not be written. Writes must not overlap. */
export async function createProfileKeeper(repository: Repository, onChange: () => void) {
  let written = (await repository.getProfile()) ?? EMPTY_PROFILE;
  let attempted = written;
  let profile = written;

  return {
    current: () => profile,
    unsaved: (): UnsavedProfile | null =>
      profile === written ? null : { profile, replaces: [written, attempted] },

    hold(change: Partial<IssuerProfile>) {
      profile = { ...profile, ...change };
      onChange();
    },

    async write() {
      if (profile === written) return;
      attempted = profile;
      await repository.upsertProfile(attempted);
      written = attempted;
    },

    /** After a wipe. */
    forget() {
      profile = written = attempted = EMPTY_PROFILE;
      onChange();
    },
  };
}
