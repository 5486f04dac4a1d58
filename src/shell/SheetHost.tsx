import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { guardPress } from '@/components/doubleTap';
import { IconButton } from '@/components/IconButton';
import { TapShield } from '@/components/TapShield';
import { useShortScreen, useWideScreen } from '@/components/useLayout';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { theme } from '@/theme/theme';

import { dismissSheet, useSheet } from './sheet';

/** A bottom sheet on a phone, a centred dialog on a wide screen. */
export function SheetHost() {
  const { sheet, visible, scrollLocked, hasDrawing } = useSheet();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWideScreen();
  const short = useShortScreen();
  if (!sheet) return null;

  return (
    <Modal
      aria-label={sheet.title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => useSheet.setState({ shown: true })}
      onRequestClose={dismissSheet}
    >
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => !hasDrawing}
        onResponderRelease={guardPress(dismissSheet)}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, wide && styles.wideStage]}>
        <View
          key={sheet.id}
          style={[
            styles.panel,
            wide && styles.widePanel,
            wide && short && sheet.twoColumns && styles.twoColumnPanel,
            { marginTop: top + theme.gap.wide },
          ]}
        >
          <Bar style={styles.heading}>
            <AppText role="heading" aria-level={2} look="heading">
              {sheet.title}
            </AppText>
            <IconButton icon="close" tone="softInk" label="닫기" onPress={dismissSheet} />
          </Bar>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            // A browser has `touch-action` for that, and would take its scroll bar away.
            scrollEnabled={!scrollLocked || Platform.OS === 'web'}
            contentContainerStyle={[styles.content, { paddingBottom: theme.gap.wide + (wide ? 0 : bottom) }]}
          >
            {sheet.content}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: theme.color.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: theme.corner.card,
    borderTopRightRadius: theme.corner.card,
    backgroundColor: theme.color.card,
  },
  widePanel: { width: theme.size.dialog, marginBottom: theme.gap.wide, borderRadius: theme.corner.card },
  twoColumnPanel: { width: theme.size.column },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: theme.gap.snug,
    paddingLeft: theme.gap.wide,
  },
  content: { gap: theme.gap.tight, paddingHorizontal: theme.gap.wide },
});
