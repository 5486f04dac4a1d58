import { Announced } from '@/components/Announced';
import { AnswerRow } from '@/components/AnswerRow';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Copy } from '@/components/Copy';
import { MenuRow } from '@/components/MenuRow';
import type { ExportWarning } from '@/lib/document/problems';

// More would push the two answers out of sight.
const LISTED = 6;

type Props = { warnings: ExportWarning[]; onFix(key: string): void; onContinue(): void };

export function ExportWarnings({ warnings, onFix, onContinue }: Props) {
  const unlisted = warnings.slice(LISTED);
  return (
    <Column>
      <Announced text={`확인할 항목이 ${warnings.length}개 있습니다`} look="heading" tone="ink" />
      <Copy tone="softInk">그대로 내보내면 비운 칸은 빈칸으로, 읽지 못한 값은 입력한 그대로 인쇄됩니다.</Copy>
      <Card>
        {warnings.slice(0, LISTED).map(({ key, name, message }) => (
          <MenuRow
            key={key}
            label={name}
            detail={message}
            aria-label={`${name}: ${message}`}
            onPress={() => onFix(key)}
          />
        ))}
      </Card>
      <AnswerRow
        no={{ label: '계속 내보내기', onPress: onContinue }}
        yes={{ label: '수정하기', onPress: () => warnings[0] && onFix(warnings[0].key) }}
      />
      {unlisted.length > 0 && (
        <Copy
          look="note"
          tone="softInk"
        >{`그 밖의 항목: ${unlisted.map(({ name }) => name).join(', ')}`}</Copy>
      )}
    </Column>
  );
}
