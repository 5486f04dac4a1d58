import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnnouncedText } from '@/components/AnnouncedText';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Wrap } from '@/components/Wrap';
import type { Answer, Problem } from '@/lib/fields/parsedValue';
import { theme } from '@/theme/theme';

export type FrameProps = {
  label: string;
  required?: boolean;
  hint?: string;
  problem?: Problem;
  /** One of the problem's answers was tapped. */
  onAnswer?(answer: Answer): void;
  /** Takes half the line. */
  half?: boolean;
};

type Props = FrameProps & { focused?: boolean; children: ReactNode };

export function FieldNotes({ problem, hint, onAnswer }: Pick<FrameProps, 'problem' | 'hint' | 'onAnswer'>) {
  return (
    <>
      {problem && (
        <AnnouncedText
          text={problem.message}
          look="detail"
          tone={problem.severity === 'error' ? 'error' : 'caution'}
        />
      )}
      {problem?.answers && onAnswer && (
        <Wrap role="group" aria-label={problem.message} style={styles.answers}>
          {problem.answers.map((answer) => (
            <Chip key={answer.label} label={answer.label} onPress={() => onAnswer(answer)} />
          ))}
        </Wrap>
      )}
      {hint && (
        <AppText look="note" tone="softInk">
          {hint}
        </AppText>
      )}
    </>
  );
}

/** A label above a control, and under its line whatever there is to say about the value. */
export function FieldFrame({ label, required, half, focused, children, ...notes }: Props) {
  const wrong = notes.problem?.severity === 'error';
  return (
    <View style={[styles.frame, half && styles.half]}>
      <AppText look="caption" tone={focused ? 'brand' : 'softInk'}>
        {label}
        {required && (
          <AppText aria-hidden look="caption" tone="error">
            {' *'}
          </AppText>
        )}
      </AppText>
      <View style={[styles.control, wrong && styles.wrong, focused && styles.focused]}>{children}</View>
      <FieldNotes {...notes} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', paddingTop: theme.gap.tight },
  half: { width: 'auto', flexBasis: '40%', flexGrow: 1 },
  control: {
    minHeight: theme.size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    // The box's own padding is room enough under the label.
    marginTop: -4,
    marginBottom: 2,
    borderBottomWidth: 1,
    borderColor: theme.color.writingLine,
  },
  answers: { paddingVertical: theme.gap.tight },
  wrong: { borderColor: theme.color.error },
  focused: { borderColor: theme.color.brand, boxShadow: `0 1px 0 ${theme.color.brand}` },
});
