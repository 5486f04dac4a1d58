import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { Platform, StyleSheet, type TextInputProps, type TextInputInstance, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Input, PASTE_CEILING } from '@/components/Input';
import { capEdit } from '@/lib/fields/characters';
import { isMultiline, limitOf, unitOf } from '@/lib/fields/fieldTypes';
import { keyboardOf } from '@/lib/fields/keyboards';
import { warningOf } from '@/lib/fields/parsedValue';
import { groupDigits } from '@/lib/money/digits';
import { styleHints } from '@/platform/styleHints';
import type { FieldDef } from '@/types/template';

import { Example } from './Example';
import { FieldFrame, type FrameProps } from './FieldFrame';
import { placeholderOf, staysOnOneLine, useFigureSize, useSharesLine } from './fieldWidth';
import { spokenState } from './spokenState';
import { useTyping } from './useTyping';

// Half-typed values are mostly wrong, so a message waits for a pause.
const PAUSE_MS = 700;

type Props = Pick<FrameProps, 'problem' | 'required' | 'hint' | 'onAnswer'> & {
  field: FieldDef;
  /** The accessible name, where the label alone is not enough. */
  name?: string;
  value: string;
  /** The value is the app's proposal, so typing replaces it. */
  proposed?: boolean;
  /** Gives a date that is typed without a year its year. */
  now?(): Date;
  onChange(text: string): void;
  /** True if it deals with an edit itself, such as a pasted table. It may still `keep` the edit later. */
  takeOver?(before: string, after: string, keep: () => void): boolean;
  onFocus?(): void;
  onBlur?(): void;
  /** The keyboard's next key, which reads as done on the last field. */
  onNext(): void;
  last?: boolean;
  ref?: Ref<TextInputInstance>;
  /** Sits at the end of the line. */
  children?: ReactNode;
};

function keyboardProps(field: FieldDef): TextInputProps {
  const keyboard = keyboardOf(field);
  // Android's number pad has a minus. A phone's browser may have none but on its full keyboard.
  if (keyboard === 'signed')
    return Platform.select({
      ios: { keyboardType: 'numbers-and-punctuation' },
      android: { keyboardType: 'numeric' },
      default: {},
    });
  // A browser's e-mail box rewrites what is typed into it.
  return keyboard === 'email' && Platform.OS === 'web' ? {} : { inputMode: keyboard };
}

const systemClock = () => new Date();

/** Echoes the text exactly as typed, because any change mid-syllable breaks the Korean keyboard. */
export function TypedField({ field, name, value, proposed, problem, children, ref, ...props }: Props) {
  const required = props.required ?? field.required;
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  const [leftOut, setLeftOut] = useState<string>();
  const box = useTyping(field, value, props.now ?? systemClock);
  const limit = limitOf(field);
  const multiline = isMultiline(field);
  // Always, because a box that began to wrap in the middle of a word would be a new box to the keyboard.
  const wraps = !multiline && !staysOnOneLine(field);
  const half = useSharesLine(field, value);
  const fitted = useFigureSize(field, box.shown);

  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(() => setTyping(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing, box.shown]);

  function change(text: string) {
    const capped = capEdit(box.shown, text, limit);
    // At the ceiling the system has dropped more than can be counted here.
    if (text.length >= PASTE_CEILING - 1) setLeftOut('나머지');
    else setLeftOut(capped.leftOut > 0 ? `${groupDigits(capped.leftOut)}자` : undefined);
    setTyping(!problem);
    props.onChange(box.type(capped.text));
  }

  const overflow = `${groupDigits(limit)}자까지 입력할 수 있어 ${leftOut}는 넣지 않았습니다.`;
  const problemAfterPause = typing ? undefined : problem;
  const shown = leftOut ? warningOf(overflow) : problemAfterPause;
  const enterKey = props.last ? 'done' : 'next';
  const unit = unitOf(field);
  const example = placeholderOf(field);

  return (
    <FieldFrame
      label={field.label}
      required={required}
      hint={props.hint ?? field.hint}
      half={half}
      problem={shown}
      onAnswer={props.onAnswer ?? (({ text }) => props.onChange(text))}
      focused={focused}
    >
      <View style={styles.box}>
        <Input
          ref={ref}
          aria-label={name ?? field.label}
          aria-required={required || undefined}
          aria-invalid={shown?.severity === 'error' || undefined}
          accessibilityHint={spokenState({
            example: value ? undefined : example,
            required,
            unit,
            problem: shown,
          })}
          value={box.shown}
          aria-placeholder={example}
          multiline={multiline || wraps}
          // A browser that cannot grow the box would start it at two lines; a phone would end it at one.
          numberOfLines={wraps && Platform.OS === 'web' ? 1 : undefined}
          lineBreakStrategyIOS="hangul-word"
          style={[multiline && styles.tall, wraps && styles.wrapping, fitted]}
          {...keyboardProps(field)}
          enterKeyHint={multiline ? undefined : enterKey}
          inputAccessoryViewButtonLabel={props.last ? '완료' : '다음'}
          submitBehavior={multiline ? 'newline' : 'submit'}
          // The browser knows only this older prop, and needs it to tell Enter from a new line.
          blurOnSubmit={wraps}
          selectTextOnFocus={proposed}
          onChangeText={(text) => props.takeOver?.(box.shown, text, () => change(text)) || change(text)}
          onSelectionChange={box.select}
          onSubmitEditing={multiline ? undefined : props.onNext}
          onFocus={() => {
            setFocused(true);
            props.onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            box.stop();
            props.onBlur?.();
          }}
        />
        {example && box.shown === '' && <Example text={example} shown={focused} atTop={multiline} />}
      </View>
      {unit !== '' && (
        <AppText aria-hidden tone="softInk" style={fitted}>
          {unit}
        </AppText>
      )}
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, flexDirection: 'row' },
  tall: { minHeight: 88 },
  wrapping: styleHints.prose,
});
