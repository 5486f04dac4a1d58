import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import type { FilledForm } from '@/lib/document/fillForm';
import { profileTypedIn } from '@/lib/document/profile';
import { awaitsOffer, ProfileOffer } from '@/shell/ProfileOffer';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';

/** In the editor the offer may never have been scrolled to. Here it is seen, so it is not made again. */
export function OfferInPreview({ form }: { form: FilledForm }) {
  const { profile, updateProfile } = useWorkspace();
  const [open, setOpen] = useState(() => awaitsOffer(profile()) && Boolean(profileTypedIn(form).companyName));

  useEffect(() => {
    if (open) updateProfile({ keepOfferAnswered: true }).catch(() => undefined);
  }, [open, updateProfile]);

  if (!open) return null;
  return (
    <Bar style={styles.offer}>
      <ProfileOffer typed={() => profileTypedIn(form)} onAnswer={() => setOpen(false)} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  offer: { width: '100%', maxWidth: theme.size.column, alignSelf: 'center', padding: theme.gap.snug },
});
