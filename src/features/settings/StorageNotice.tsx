import { Platform } from 'react-native';

import { Notice } from '@/components/Notice';

const ON_THIS_DEVICE =
  '서류와 내 정보는 이 기기에만 저장되고 어디로도 전송되지 않습니다. 앱을 삭제하면 함께 지워지니, 보관할 서류는 PDF로 내보내 두십시오.';

const CAVEAT = Platform.select({
  ios: ' 기기 백업(iCloud 또는 컴퓨터)을 켜 두었다면 그 백업에는 포함됩니다.',
  web: ' 브라우저의 사이트 데이터를 지워도 사라집니다.',
  default: '',
});

export function StorageNotice() {
  return <Notice text={ON_THIS_DEVICE + CAVEAT} />;
}
