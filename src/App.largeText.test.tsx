import { field, launch, resize, sees, type, writeQuotation } from '@test/phone/phoneUser';
import { StyleSheet } from 'react-native';

const sizeOf = ({ props }) => StyleSheet.flatten(props.style).fontSize;

test('at the largest text a long figure gives way, a short one does not, and words wrap', async () => {
  await launch();
  await writeQuotation();
  await type({ '수량 1': '10', '단가 1': '1,250,000' });
  resize({ width: 320, fontScale: 3.57 });

  expect(sizeOf(await field('수량 1'))).toBe(54);
  for (const figure of [await field('단가 1'), await field('견적일'), await sees('13,750,000원')]) {
    expect(sizeOf(figure)).toBeGreaterThan(30);
    expect(sizeOf(figure)).toBeLessThan(45);
  }
  expect((await field('품명 1')).props).toMatchObject({ multiline: true, submitBehavior: 'submit' });
});
