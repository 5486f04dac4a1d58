import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnnouncedText } from '@/components/AnnouncedText';
import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { useLargeText } from '@/components/useLayout';
import { theme } from '@/theme/theme';

import { hideToast, useToast } from './toast';

const BRIEF_MS = 2500;
const MS_PER_CHARACTER = 60;
const WITH_ACTION_MS = 8000;

/** Over the screen's title, where it hides no control and the keyboard cannot hide it. Taps go through, except on its button. */
export function ToastHost() {
  const { toast } = useToast();
  const largeText = useLargeText();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const duration = toast.action ? WITH_ACTION_MS : BRIEF_MS + toast.message.length * MS_PER_CHARACTER;
    const timer = setTimeout(() => hideToast(toast), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Bar aria-live="polite" style={[styles.area, !largeText && styles.betweenButtons, { top: top + 2 }]}>
      <View style={styles.toast}>
        <View style={styles.message}>
          <AnnouncedText text={message} look="control" tone="onFill" />
        </View>
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              hideToast(toast);
              action.onPress();
            }}
          />
        )}
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: theme.gap.side,
    right: theme.gap.side,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Clear of 뒤로 and 설정. Large text needs the whole width.
  betweenButtons: { left: theme.size.target + theme.gap.tight, right: theme.size.target + theme.gap.tight },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.size.target + 6,
    padding: 3,
    borderRadius: theme.size.target / 2 + 3,
    backgroundColor: theme.color.ink,
    boxShadow: theme.lift.floating,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    maxWidth: theme.size.dialog,
    paddingHorizontal: theme.gap.card,
    paddingVertical: theme.gap.tight,
    pointerEvents: 'none',
  },
});
