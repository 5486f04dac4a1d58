import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldFrame, type FrameProps } from '@/components/fields/FieldFrame';
import { Wrap } from '@/components/Wrap';
import type { PictureTarget } from '@/lib/workspace/pickPicture';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { PictureKind } from '@/types/template';

import { approveSeal } from './approveSeal';

type Props = FrameProps & {
  name: string;
  kind: PictureKind;
  value: string;
  target: PictureTarget;
  onClear(): void;
};

/** A seal or a photo from the system's picker. */
export function PictureField({ name, kind, value, target, onClear, ...frame }: Props) {
  const { images, pickPicture } = useWorkspace();
  const { data: uri } = useQuery({
    queryKey: ['picture', value],
    queryFn: () => (value ? images.read(value) : null),
  });

  const pick = () => pickPicture(kind, target, approveSeal).catch(reportFailure('사진을 넣지 못했습니다.'));

  return (
    <FieldFrame {...frame}>
      <Wrap style={styles.line}>
        {uri && (
          <Image
            accessibilityLabel={`${name} 이미지`}
            source={{ uri }}
            resizeMode="contain"
            style={styles.picture}
          />
        )}
        {value !== '' && uri === null && (
          <AppText look="note" tone="caution">
            이미지를 찾을 수 없습니다.
          </AppText>
        )}
        <Button
          icon="image-outline"
          label={value ? '바꾸기' : '사진에서 고르기'}
          aria-label={`${name} ${value ? '바꾸기' : '사진에서 고르기'}`}
          onPress={pick}
        />
        {value !== '' && (
          <Button kind="quiet" label="지우기" aria-label={`${name} 지우기`} onPress={onClear} />
        )}
      </Wrap>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, gap: theme.gap.snug, paddingTop: theme.gap.tight, paddingBottom: theme.gap.snug },
  picture: { width: 72, height: 72 },
});
