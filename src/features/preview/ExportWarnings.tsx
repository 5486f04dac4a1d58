import { AnnouncedText } from '@/components/AnnouncedText';
import { AnswerRow } from '@/components/AnswerRow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { MenuRow } from '@/components/MenuRow';
import type { ExportWarning } from '@/lib/checks/problems';

// More would push the two answers out of sight.
const LISTED = 6;

const ABOUT_ERRORS =
  '그대로 내보내면 적지 않은 칸과 계산하지 못한 금액은 빈칸으로, 잘못 적은 값은 적은 그대로 인쇄됩니다.';
const ABOUT_CAUTIONS = '아래 내용은 한 번 더 살펴봐 주십시오. 맞다면 그대로 내보내도 됩니다.';

type GroupProps = { about: string; warnings: ExportWarning[]; onFix(key: string): void };

function WarningGroup({ about, warnings, onFix }: GroupProps) {
  if (warnings.length === 0) return null;
  return (
    <>
      <AppText tone="softInk">{about}</AppText>
      <Card>
        {warnings.map(({ key, name, message }) => (
          <MenuRow
            key={key}
            label={name}
            detail={message}
            aria-label={`${name}: ${message}`}
            onPress={() => onFix(key)}
          />
        ))}
      </Card>
    </>
  );
}

const errorsIn = (warnings: ExportWarning[]) => warnings.filter(({ caution }) => !caution);
const cautionsIn = (warnings: ExportWarning[]) => warnings.filter(({ caution }) => caution);

type Props = { warnings: ExportWarning[]; onFix(key: string): void; onContinue(): void };

export function ExportWarnings({ warnings, onFix, onContinue }: Props) {
  const errorsFirst = [...errorsIn(warnings), ...cautionsIn(warnings)];
  const listed = errorsFirst.slice(0, LISTED);
  const unlisted = errorsFirst.slice(LISTED);
  return (
    <Column>
      <AnnouncedText text={`확인할 항목이 ${warnings.length}개 있습니다`} look="heading" tone="ink" />
      <WarningGroup about={ABOUT_ERRORS} warnings={errorsIn(listed)} onFix={onFix} />
      <WarningGroup about={ABOUT_CAUTIONS} warnings={cautionsIn(listed)} onFix={onFix} />
      <AnswerRow
        no={{ label: '계속 내보내기', onPress: onContinue }}
        yes={{ label: '수정하기', onPress: () => listed[0] && onFix(listed[0].key) }}
      />
      {unlisted.length > 0 && (
        <AppText
          look="note"
          tone="softInk"
        >{`그 밖의 항목: ${unlisted.map(({ name }) => name).join(', ')}`}</AppText>
      )}
    </Column>
  );
}
