import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { FieldGrid } from '@/components/fields/FieldGrid';
import { VatModeField } from '@/components/fields/VatModeField';
import { Notice } from '@/components/Notice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StackHeader } from '@/components/StackHeader';
import { KeptSignatureField } from '@/features/settings/KeptSignatureField';
import { ProfileCard } from '@/features/settings/ProfileCard';
import { ACCOUNT_FIELDS, COMPANY_FIELDS, PERSON_FIELDS } from '@/features/settings/profileFields';
import { StorageNotice } from '@/features/settings/StorageNotice';
import { useSettings } from '@/features/settings/useSettings';
import { PictureField } from '@/sharedFeatures/pictures/PictureField';

import { useStack } from './useStack';

export function SettingsScreen() {
  const stack = useStack();
  const { profile, change, changePerson, clear, wipe } = useSettings();
  return (
    <ScreenFrame>
      <StackHeader title="설정" onBack={stack.goBack} />
      <Column>
        <Notice text="여기에 적은 내용은 자동으로 저장되고, 새로 만드는 서류에 미리 채워집니다. 이미 만든 서류는 바뀌지 않습니다." />
        <Caption>회사 정보</Caption>
        <ProfileCard fields={COMPANY_FIELDS} profile={profile} onChange={change} />
        <Caption>입금계좌</Caption>
        <ProfileCard fields={ACCOUNT_FIELDS} profile={profile} onChange={change} />
        <Caption>내 인적사항</Caption>
        <AppText look="note" tone="softInk">
          휴가신청서, 보고서, 이력서처럼 내 이름으로 쓰는 서류에 채웁니다. 입사 지원 서류에는 소속, 직위와
          회사 정보를 넣지 않습니다.
        </AppText>
        <ProfileCard fields={PERSON_FIELDS} profile={profile.person ?? {}} onChange={changePerson} />
        <Caption>도장 · 서명 · 로고</Caption>
        <Card>
          <FieldGrid>
            <PictureField
              label="도장"
              name="도장"
              kind="seal"
              hint="흰 종이에 찍어 촬영한 사진을 고르면 종이를 지우고 도장만 남깁니다."
              value={profile.sealImagePath ?? ''}
              target="profile"
              onClear={() => clear('sealImagePath')}
            />
            <KeptSignatureField
              strokes={profile.signature}
              onChange={(signature) => change({ signature })}
              onClear={() => clear('signature')}
            />
            <PictureField
              label="로고"
              name="로고"
              kind="logo"
              hint="거래 서류와 공문의 제목 왼쪽에 들어갑니다."
              value={profile.logoImagePath ?? ''}
              target="profile"
              onClear={() => clear('logoImagePath')}
            />
          </FieldGrid>
        </Card>
        <Caption>부가세</Caption>
        <Card>
          <FieldGrid>
            <VatModeField
              label="기본 부가세 방식"
              value={profile.defaultVatMode}
              onChoose={(defaultVatMode) => change({ defaultVatMode })}
            />
          </FieldGrid>
        </Card>
        <Caption>데이터 보관</Caption>
        <StorageNotice />
        <Button kind="danger" icon="trash-outline" label="모든 데이터 삭제" onPress={wipe} />
        <AppText look="note" tone="softInk">
          서류 글꼴은 Noto Sans KR(© Adobe)과 나눔명조(© NHN)로 SIL Open Font License 1.1을 따르며, 아이콘은
          Ionicons(© Ionic, MIT License)입니다.
        </AppText>
      </Column>
    </ScreenFrame>
  );
}
