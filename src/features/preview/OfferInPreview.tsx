import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import type { FilledForm } from '@/lib/document/fillForm';
import { partsToOffer, passedOver } from '@/lib/profile/profileOffer';
import { ProfileOffer } from '@/sharedFeatures/profileOffer/ProfileOffer';
import { reportUnsaved } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';

/** In the editor the offer may never have been scrolled to. Here it is seen, so no other paper makes it. */
export function OfferInPreview({ form }: { form: FilledForm }) {
  const { profile, updateProfile } = useWorkspace();
  const [parts, setParts] = useState(() => partsToOffer(form, profile()));
  const { id } = form.draft;

  useEffect(() => {
    if (parts.length > 0) updateProfile(passedOver(parts, id)).catch(reportUnsaved);
  }, [parts, id, updateProfile]);

  if (parts.length === 0) return null;
  return (
    <Bar style={styles.offer}>
      <ProfileOffer parts={parts} form={() => form} onAnswer={() => setParts([])} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  offer: { width: '100%', maxWidth: theme.size.column, alignSelf: 'center', padding: theme.gap.snug },
});
