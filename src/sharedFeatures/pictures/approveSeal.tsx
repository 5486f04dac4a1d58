import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AnswerRow } from '@/components/AnswerRow';
import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { Spinner } from '@/components/Spinner';
import { useShortScreen } from '@/components/useLayout';
import { ask } from '@/shell/sheet';
import { theme } from '@/theme/theme';

type Props = { preview: Promise<string>; onAnswer(keeps: boolean): void; onFailure(error: unknown): void };

function SealReview({ preview, onAnswer, onFailure }: Props) {
  const [uri, setUri] = useState<string>();
  const short = useShortScreen();
  useEffect(() => void preview.then(setUri, onFailure), [preview, onFailure]);

  return (
    <Bar style={short && styles.twoColumns}>
      <View style={[styles.stage, short && styles.shortStage]}>
        {uri ? (
          <Image
            accessibilityLabel="서류에 찍힐 도장"
            source={{ uri }}
            resizeMode="contain"
            style={styles.seal}
          />
        ) : (
          <Spinner />
        )}
      </View>
      <View style={short && styles.words}>
        <AppText tone="softInk">
          {uri
            ? '서류에 이렇게 찍힙니다. 흐리거나 비뚤면 밝은 곳에서 반듯하게 다시 촬영해 주십시오.'
            : '사진에서 도장을 찾고 있습니다.'}
        </AppText>
        {uri && (
          <AnswerRow
            no={{ label: '취소', onPress: () => onAnswer(false) }}
            yes={{ label: '이대로 쓰기', onPress: () => onAnswer(true) }}
          />
        )}
      </View>
    </Bar>
  );
}

/** Shows a seal as it will print, and says whether to keep it. Rejects if its preview does. */
export const approveSeal = (preview: Promise<string>) =>
  new Promise<boolean>((resolve, reject) => {
    void ask<boolean>(
      '도장 확인',
      (answer) => (
        <SealReview
          preview={preview}
          onAnswer={answer}
          onFailure={(error) => {
            reject(error);
            answer();
          }}
        />
      ),
      { twoColumns: true },
    ).then((keeps = false) => resolve(keeps));
  });

const styles = StyleSheet.create({
  // Not white, so that any paper left in the picture would show.
  stage: {
    height: 200,
    justifyContent: 'center',
    marginBottom: theme.gap.tight,
    borderRadius: theme.corner.field,
    backgroundColor: theme.color.chip,
  },
  twoColumns: { flexDirection: 'row', gap: theme.gap.wide },
  shortStage: { width: 180, height: 180 },
  words: { flex: 1, justifyContent: 'center' },
  seal: { height: '80%', marginHorizontal: theme.gap.wide },
});
