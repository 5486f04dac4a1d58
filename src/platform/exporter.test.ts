import { disk, folderPicker, pdfRenderer, printDialog, shareSheet } from '@test/phone';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { StorageError } from '@/lib/errors';

import { exporter } from './exporter';

const onAndroid = Platform.OS === 'android';
const fileName = '견적서_한빛 상사_20270106.pdf';
const job = { documentId: 'first', html: '<p>52,250원</p>', fileName, landscape: false };
const run = (action, changes = {}, onPresented = () => {}) =>
  exporter.run(action, { ...job, ...changes }, onPresented);
const settle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the PDF', () => {
  it.each([
    [false, 595, 842],
    [true, 842, 595],
  ])('is A4 at the normal text size (landscape: %s)', async (landscape, width, height) => {
    await run('share', { landscape });
    expect(pdfRenderer.opened).toEqual([{ html: job.html, width, height, textZoom: 100 }]);
  });

  it('is ready under its name before the dialog is announced', async () => {
    let seen;
    await run('share', {}, () => (seen = { files: disk.paths(), sheets: shareSheet.opened.length }));
    expect(seen).toEqual({
      files: [expect.stringMatching(`^/cache/exports/first/\\d+/${fileName}$`)],
      sheets: 0,
    });
  });

  it('is rendered one at a time', async () => {
    pdfRenderer.answer = 'wait';
    const both = Promise.all([run('share'), run('share', { documentId: 'second' })]);
    await settle();
    expect(pdfRenderer.opened).toHaveLength(1);
    pdfRenderer.answer = 'complete';
    pdfRenderer.finish('complete');
    expect(await both).toEqual(['unknown', 'unknown']);
  });

  it('gives up on a dead renderer, lets the next export work, and drops a late result', async () => {
    pdfRenderer.answer = 'wait';
    const failure = run('share').catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await failure).toEqual(new Error('The export failed'));
    pdfRenderer.answer = 'complete';
    expect(await run('file')).toBe('done');
    pdfRenderer.finish('complete');
    await settle();
    expect(disk.paths('/cache/Print')).toEqual([]);
    expect(shareSheet.opened).toEqual([]);
  });

  it.each(['fail', 'cancel'])('opens no dialog when rendering gives nothing (%s)', async (answer) => {
    pdfRenderer.answer = answer;
    const onPresented = jest.fn();
    await expect(run('share', {}, onPresented)).rejects.toThrow('The export failed');
    expect(onPresented).not.toHaveBeenCalled();
    expect(disk.paths()).toEqual([]);
  });

  it.each(exporter.actions)('reports a full disk on %s, and works once there is room', async (action) => {
    disk.full = true;
    const error = await run(action).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(StorageError);
    expect(error.fault).toBe('diskFull');
    disk.full = false;
    expect(await run(action)).not.toBe('cancelled');
  });

  it("meets Android's refusal of brackets, and takes the cleaned name on both", async () => {
    const bracketed = await run('share', { fileName: '[긴급] 견적.pdf' }).catch(() => 'refused');
    expect(bracketed).toBe(onAndroid ? 'refused' : 'unknown');
    expect(disk.paths('/cache/Print')).toEqual([]);
    await run('share', { fileName: '견적서__긴급_ 견적_20270106.pdf' });
    expect(shareSheet.opened.at(-1).path).toMatch(/\/견적서__긴급_ 견적_20270106\.pdf$/);
  });

  it("takes a name with a title's other punctuation", async () => {
    const name = "견적서_{1차} `A&B` (주) 50$ ~@!'+=,;😀.pdf";
    expect(await run('file', { fileName: name })).toBe('done');
    expect(disk.paths('/chosen')).toEqual([`/chosen/${name}`]);
  });
});

describe('saving to a folder', () => {
  it('writes the PDF there', async () => {
    expect(await run('file')).toBe('done');
    expect(disk.text(`/chosen/${fileName}`)).toBe(`%PDF-1.4\n${job.html}`);
  });

  it('never overwrites a file', async () => {
    for (const html of ['하나', '둘', '셋']) await run('file', { html });
    expect(disk.text(`/chosen/${fileName}`)).toContain('하나');
    const second = onAndroid ? 1 : 2;
    const third = second + 1;
    expect(disk.text(`/chosen/견적서_한빛 상사_20270106 (${second}).pdf`)).toContain('둘');
    expect(disk.text(`/chosen/견적서_한빛 상사_20270106 (${third}).pdf`)).toContain('셋');
  });

  it('lists the folder on iOS only, since a large one freezes Android', async () => {
    const list = jest.spyOn(Directory.prototype, 'list');
    await run('file');
    expect(list.mock.contexts.some(({ uri }) => uri.includes('chosen'))).toBe(!onAndroid);
    list.mockRestore();
  });

  it('is cancelled with the picker', async () => {
    folderPicker.answer = 'cancel';
    expect(await run('file')).toBe('cancelled');
    expect(disk.paths('/chosen')).toEqual([]);
  });

  it('leaves no empty file when the disk fills meanwhile', async () => {
    await expect(run('file', {}, () => (disk.full = true))).rejects.toMatchObject({ fault: 'diskFull' });
    expect(disk.paths('/chosen')).toEqual([]);
  });

  it('survives the system emptying the cache behind the picker', async () => {
    folderPicker.answer = 'wait';
    const saving = run('file');
    await settle();
    disk.remove('/cache/exports');
    folderPicker.finish('complete');
    expect(await saving).toBe('done');
  });

  it("explains Android's picker only", () => {
    expect(exporter.saveHint !== null).toBe(onAndroid);
  });
});

describe('sharing', () => {
  it.each(['complete', 'cancel'])('cannot tell that the user chose to %s', async (answer) => {
    shareSheet.answer = answer;
    expect(await run('share')).toBe('unknown');
  });

  it('offers a PDF, anchored at the button', async () => {
    const anchor = { x: 10, y: 700, width: 100, height: 48 };
    await run('share', { anchor });
    expect(shareSheet.opened).toMatchObject([{ anchor, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }]);
  });

  it('fails without quoting the title', async () => {
    shareSheet.answer = 'fail';
    const error = await run('share').catch((thrown) => thrown);
    expect([error.message, error.cause]).toEqual(['The export failed', undefined]);
  });

  it('that never returns keeps its file and blocks no later export', async () => {
    shareSheet.answer = 'wait';
    void run('share', { html: '먼저' });
    await settle();
    shareSheet.answer = 'complete';
    expect(await run('share', { html: '나중' })).toBe('unknown');
    expect(await run('file')).toBe('done');
    await exporter.forget('first');
    expect(disk.text(shareSheet.opened[0].path)).toContain('먼저');
  });
});

describe('printing', () => {
  it.each([
    ['complete', 'done'],
    ['cancel', 'cancelled'],
  ])('on %s is %s on iOS and unknown on Android', async (answer, outcome) => {
    printDialog.answer = answer;
    expect(await run('print')).toBe(onAndroid ? 'unknown' : outcome);
  });

  it('fails when the job does', async () => {
    printDialog.answer = 'fail';
    await expect(run('print')).rejects.toThrow('The export failed');
  });

  it('prints the file, turned as the pages are', async () => {
    await run('print', { landscape: true });
    expect(printDialog.opened).toEqual([
      { uri: expect.any(String), path: expect.stringContaining(fileName), orientation: 'landscape' },
    ]);
  });
});

describe('the cache', () => {
  it("holds only a document's latest PDF, even after a new title", async () => {
    await run('file');
    await run('file', { fileName: '새 이름.pdf' });
    expect(disk.paths('/cache')).toEqual([expect.stringContaining('새 이름.pdf')]);
  });

  it('forgets one document and keeps the others', async () => {
    await run('file');
    await run('file', { documentId: 'second' });
    await exporter.forget('first');
    await exporter.forget('never-exported');
    expect(disk.paths('/cache')).toEqual([expect.stringContaining('/second/')]);
  });

  it.each(['share', 'print'])('keeps what Android may still read after %s, until a sweep', async (action) => {
    await run(action);
    await run('file');
    await exporter.forget('first');
    expect(disk.paths('/cache')).toHaveLength(onAndroid ? 1 : 0);
    await exporter.sweep();
    expect(disk.paths('/cache')).toEqual([]);
  });

  it("is swept of the libraries' leftovers, and of nothing else", async () => {
    const kept = ['/cache/ExponentAsset-1.ttf', '/document/images/seal.png'];
    const leftovers = ['/cache/Print/a.pdf', '/cache/ImagePicker/a.heic', '/cache/ImageManipulator/a.png'];
    for (const path of [...kept, ...leftovers]) disk.write(path, 'bytes');
    await exporter.sweep();
    await exporter.sweep();
    expect(disk.paths()).toEqual(kept);
  });
});
