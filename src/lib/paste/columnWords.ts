import { toPlainSymbols } from '@/lib/fields/parsedValue';
import type { FieldDef } from '@/types/template';

/** Words that head the same column. Where a table has two of them, the earlier one wins. */
const SAME_COLUMN = [
  '품명 품목명 상품명 제품명 자재명 물품명 품목 상품 제품 품명및규격 항목 내역 내용 적요 item name product description',
  '적요 내용 내역 거래내용 거래내역 사용내역 항목 품명 품목',
  '규격 사양 모델 모델명 사이즈 옵션 spec size',
  '수량 개수 갯수 주문수량 납품수량 신청수량 qty quantity',
  '단가 공급단가 판매단가 납품단가 판매가 가격 공급가 unitprice price',
  '금액 공급가액 공급가 사용금액 이용금액 합계금액 합계 총액 소계 계 amount total',
  '단위 unit',
  '일자 날짜 월일 거래일 거래일자 사용일 사용일자 이용일 일시 거래일시 date',
  '수입 입금 수입금액 입금액 수입액 맡기신금액',
  '지출 출금 지출금액 출금액 지출액 찾으신금액',
  '잔액 잔고 거래후잔액 차인잔액',
  '비고 메모 참고 note',
  '성명 이름 참석자 수상자 수료자 name',
  '소속 부서 부서명 팀 회사 회사명',
  '직위 직급 직책 직함',
  '휴대전화 전화 전화번호 연락처 휴대폰 핸드폰',
  '거래처 거래처명 업체 업체명 상호 가맹점 가맹점명 사용처',
  '담당자 담당',
  '기한 마감 마감일 완료예정일',
  '면세 면세여부 과세구분 과세여부',
  '반품 반품여부',
  '근무처 회사 회사명 직장 직장명 기업명 근무회사',
  '회사 회사명 근무처 직장 직장명 기업명 근무회사 소속 부서 부서명 팀',
  '부서직위 직위 직급 직책 직함 부서',
  '담당업무 주요업무 업무내용 업무 직무',
  '학교명 학교 출신학교',
  '전공 학과 전공명 학과명 전공학과',
  '졸업구분 졸업여부 구분 상태',
  '명칭 자격증명 자격증 자격명 자격종목 시험명',
  '등급점수 등급 점수 급수',
  '취득일 취득일자 취득연월 취득년월',
  '발행처 발급기관 발행기관 발급처 시행기관',
  '시작연월 입사연월 입학연월 입사년월 입학년월 입사일 입학일',
  '종료연월 퇴사연월 졸업연월 퇴사년월 졸업년월 퇴사일 졸업일',
].map((words) => words.split(' '));

const LONGEST_HEADING = 60;

/** 단 가 (원) is 단가. */
const bare = (word: string) =>
  toPlainSymbols(word.slice(0, LONGEST_HEADING))
    .toLowerCase()
    .replace(/[([].*[)\]]|[\s.*'/·_:-]/g, '');

/** How far a heading is from a field's own label: 0 for the label itself, and Infinity for another column. */
export function distanceOf(heading: string, { label }: FieldDef): number {
  const word = bare(heading);
  const own = bare(label);
  if (word === own) return 0;
  const words = SAME_COLUMN.find(([first]) => first === own) ?? SAME_COLUMN.find((all) => all.includes(own));
  return words?.includes(word) ? words.indexOf(word) + 1 : Infinity;
}

export const isHeadingFor = (heading: string, field: FieldDef) => distanceOf(heading, field) < Infinity;

export const isSerialHeading = (heading: string) => /^(no|번호|순번|연번|순서|#)$/.test(bare(heading));

export const isVatHeading = (heading: string) => /^(세액|부가세액?|부가가치세|vat)$/.test(bare(heading));

export const isSumWord = (cell: string) =>
  /^(총?합계(금액)?|[총소누월일]?계|총액|총합|총금액|공급가액|부가세|부가가치세|세액|이하여백|vat|(sub|grand)?total|sum)$/.test(
    bare(cell),
  );

export const UNIT_WORDS =
  '개월|개|박스|상자|box|ea|set|세트|셋트|권|장|매|대|병|캔|팩|봉지|봉|포|통|롤|묶음|다스|타|자루|켤레|벌|식|건|회|명|인분|인|부|판|마리|단|근|말|본|조|곽|갑|잔|쌍|시간|일|평|톤|kg|㎏|m|㎡|루베|헤베|망|포기|페이지|쪽|p|컷|편|포대|가마|모|손|짝|톳|쾌|두름|접|줄|되|다발|키로|킬로';

export const isUnitWord = (cell: string) => new RegExp(`^(${UNIT_WORDS})$`, 'i').test(cell);
