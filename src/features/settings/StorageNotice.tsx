import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { Notice } from '@/components/Notice';
import { installation } from '@/platform/installation';

const ON_THIS_DEVICE =
  '서류와 내 정보는 이 기기에만 저장되고 어디로도 전송되지 않습니다. 앱을 삭제하면 함께 지워지니, 보관할 서류는 PDF로 내보내 두십시오.';

const CAVEAT = Platform.select({
  ios: ' 기기 백업(iCloud 또는 컴퓨터)을 켜 두었다면 그 백업에는 포함됩니다.',
  web: ' 브라우저의 사이트 데이터를 지워도 사라집니다.',
  default: '',
});

const MAY_BE_CLEARED =
  '이 브라우저는 영구 보관을 허용하지 않았습니다. 저장 공간이 부족하거나 오래 쓰지 않으면 브라우저가 서류를 지울 수 있습니다. 브라우저 메뉴에서 앱을 설치하거나 홈 화면에 추가하면 대개 허용됩니다.';

const NEEDS_NETWORK = '이 브라우저에는 앱을 저장해 두지 못했습니다. 열 때마다 인터넷 연결이 필요합니다.';

export function StorageNotice() {
  // Asked anew each time: a browser may grant today what it refused before the app was installed.
  const { data: granted } = useQuery({ queryKey: ['installation'], queryFn: () => installation.secure() });
  return (
    <>
      <Notice text={ON_THIS_DEVICE + CAVEAT} />
      {granted?.keepsData === false && <Notice text={MAY_BE_CLEARED} />}
      {granted?.worksOffline === false && <Notice text={NEEDS_NETWORK} />}
    </>
  );
}
