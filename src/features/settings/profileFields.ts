import { plainField } from '@/lib/fields/plainField';
import type { OWN_DETAILS } from '@/lib/profile/profileOffer';
import type { ProfileTextKey } from '@/types/document';
import type { FieldDef } from '@/types/template';

type ProfileField = FieldDef & { key: ProfileTextKey };

export const COMPANY_FIELDS: ProfileField[] = [
  plainField({ key: 'companyName', label: '상호', placeholder: '가나상사' }),
  plainField({ key: 'representative', label: '대표자', placeholder: '홍길동', half: true }),
  plainField({ key: 'bizNo', label: '사업자등록번호', type: 'bizNo', half: true }),
  plainField({ key: 'address', label: '주소', placeholder: '서울특별시 가나구 다라로 12' }),
  plainField({ key: 'businessType', label: '업태', placeholder: '도소매', half: true }),
  plainField({ key: 'businessItem', label: '종목', placeholder: '사무용품', half: true }),
  plainField({ key: 'phone', label: '전화', type: 'phone', half: true }),
  plainField({ key: 'fax', label: '팩스', type: 'phone', half: true }),
  plainField({ key: 'email', label: '이메일', type: 'email' }),
];

export const ACCOUNT_FIELDS: ProfileField[] = [
  plainField({ key: 'bankName', label: '은행', placeholder: '가나은행', half: true }),
  plainField({ key: 'accountHolder', label: '예금주', placeholder: '가나상사', half: true }),
  plainField({ key: 'accountNumber', label: '계좌번호', placeholder: '000-1234-567890' }),
];

/** The contact details are private ones, since a job application takes them. */
export const PERSON_FIELDS: (FieldDef & { key: (typeof OWN_DETAILS)[number] })[] = [
  plainField({ key: 'name', label: '내 이름', placeholder: '성춘향', half: true }),
  plainField({ key: 'birth', label: '생년월일', type: 'birthDate', half: true }),
  plainField({ key: 'department', label: '소속', placeholder: '영업팀', half: true }),
  plainField({ key: 'position', label: '직위', placeholder: '대리', half: true }),
  plainField({ key: 'phone', label: '휴대전화', type: 'phone', placeholder: '010-0000-5678' }),
  plainField({ key: 'email', label: '개인 이메일', type: 'email' }),
  plainField({ key: 'address', label: '집 주소', placeholder: '경기도 마바시 사아로 34' }),
];
