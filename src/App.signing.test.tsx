import { disk, photoLibrary } from '@test/phone';
import {
  button,
  field,
  killAndRelaunch,
  launch,
  pause,
  preview,
  sees,
  showDocuments,
  tap,
  type,
  writeQuotation,
} from '@test/phone/phoneUser';
import { sampleSignature } from '@test/pictures/sampleSignature';
import { fireEvent, screen } from '@testing-library/react-native';

async function draw() {
  const pad = await field('서명하는 칸');
  for (const stroke of sampleSignature) {
    stroke.forEach(([x, y], at) => {
      const nativeEvent = { locationX: x, locationY: y, pageX: x + 20, pageY: y + 500, touches: [{}] };
      fireEvent(pad, at === 0 ? 'responderGrant' : 'responderMove', { nativeEvent });
    });
    fireEvent(pad, 'responderRelease');
  }
  await tap('이대로 쓰기');
}

/** Of the open editor's paper. */
async function printed() {
  await preview();
  const html: string = screen.getByLabelText('PDF 미리보기').props.source.html;
  await tap('뒤로');
  return {
    signatures: html.split('stroke="#101a40"').length - 1,
    logos: html.split('alt="로고"').length - 1,
  };
}

async function reopen(title: string) {
  await showDocuments();
  await tap(new RegExp(`^${title},`));
}

async function writeSignedStatement() {
  await launch();
  await tap(/^거래명세서, /);
  await type({ '문서 제목': '다라물산', '품명 1': '볼펜', '단가 1': '11000' });
  await tap('서명하기');
  await tap('대표자');
  await draw();
  // The one line that is left opens at once.
  await tap('서명하기');
  await sees('인수자 서명');
  await draw();
  await button('인수자 서명 지우기');
}

test("changing a signed paper asks first, and then removes only the other person's signature", async () => {
  await writeSignedStatement();
  await type({ '문서 제목': '다라물산 1월' });
  await type({ '단가 1': '12000' });
  await tap('취소');
  expect((await field('단가 1')).props.value).toMatch(/^11,?000$/);
  await tap('품목 1 삭제');
  await tap('취소');
  expect(screen.queryByRole('button', { name: /되돌리기/ })).toBeNull();
  // Each of the two copies has both.
  expect((await printed()).signatures).toBe(4);

  await type({ '단가 1': '12000' });
  await tap('서명 지우고 고치기');
  expect((await field('단가 1')).props.value).toMatch(/^12,?000$/);
  expect((await printed()).signatures).toBe(2);
});

test('a kill before the answer leaves the paper as it was signed', async () => {
  await writeSignedStatement();
  await type({ '단가 1': '12000' });
  await button('서명 지우고 고치기');
  await pause(1200);
  await killAndRelaunch();
  await reopen('다라물산');
  await button('인수자 서명 지우기');
  expect(screen.queryByText(/13,200/)).toBeNull();
});

test('the kept signature and the logo reach only the papers that they should, and go with the wipe', async () => {
  await launch();
  await tap('설정');
  await tap('내 서명 만들기');
  await sees(/전자서명이 아닙니다/);
  await draw();
  photoLibrary.picture = { width: 300, height: 100, format: 'png', scene: { cutOut: true } };
  await tap('로고 사진에서 고르기');
  await button('로고 바꾸기');
  await tap('뒤로');

  await writeQuotation();
  expect(await printed()).toEqual({ signatures: 0, logos: 1 });
  await tap('서명하기');
  await tap('보관한 내 서명 넣기');
  await showDocuments();
  await tap('설정');
  await tap('내 서명 지우기');
  await tap('로고 지우기');
  await reopen('다라물산');
  expect(await printed()).toEqual({ signatures: 1, logos: 1 });

  await showDocuments();
  await tap('설정');
  await tap('내 서명 만들기');
  await draw();
  await tap('모든 데이터 삭제');
  await tap('계속');
  await tap('모두 삭제');
  await button('내 서명 만들기');
  await sees('모든 데이터를 삭제했습니다.');
  expect(disk.paths('/document/images')).toEqual([]);
});

test('a seal is kept only once it has been seen, and bare paper is refused', async () => {
  await launch();
  await tap('설정');
  photoLibrary.picture = { width: 400, height: 300, format: 'jpeg', scene: { ink: null } };
  await tap('도장 사진에서 고르기');
  await sees(/도장 자국을 찾지 못했습니다/);

  photoLibrary.picture = { width: 400, height: 300, format: 'jpeg', scene: { shadow: 0.3 } };
  await tap('도장 사진에서 고르기');
  await field('서류에 찍힐 도장');
  await tap('취소');
  expect(disk.paths().filter((path) => path.endsWith('.png'))).toEqual([]);

  await tap('도장 사진에서 고르기');
  await tap('이대로 쓰기');
  await tap('도장 지우기');
  await tap(/되돌리기/);
  await field('도장 이미지');
  expect(disk.paths('/document/images')).toHaveLength(1);
});
