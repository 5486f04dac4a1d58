import { execFile } from 'node:child_process';

export type Picture = {
  width: number;
  height: number;
  channels: number;
  dotsPerPixel: number;
  data: ArrayLike<number>;
};

function run(program: string, options: string[], pdf: Uint8Array): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      program,
      options,
      { encoding: 'buffer', maxBuffer: Infinity },
      (error, out, complaints) => {
        // Poppler mends a faulty file as it reads, and only says so.
        if (error || complaints.length > 0) reject(error ?? new Error(`${program}: ${complaints}`));
        else resolve(out);
      },
    );
    child.stdin?.end(pdf);
  });
}

export const pdfFacts = async (pdf: Uint8Array) => String(await run('pdfinfo', ['-'], pdf));
export const pdfFonts = async (pdf: Uint8Array) => String(await run('pdffonts', ['-'], pdf));
export const pdfImages = async (pdf: Uint8Array) => String(await run('pdfimages', ['-list', '-'], pdf));

/** Each page's text, in the order in which it was written. */
export const pdfPageTexts = async (pdf: Uint8Array) =>
  String(await run('pdftotext', ['-raw', '-', '-'], pdf))
    .split('\f')
    .slice(0, -1);

export const pdfText = async (pdf: Uint8Array) => (await pdfPageTexts(pdf)).join('\n');

/** One page, counted from 0, with two dots to a CSS pixel: poppler rounds a line's width to whole dots. */
export async function pdfPicture(pdf: Uint8Array, page: number): Promise<Picture> {
  const only = ['-f', `${page + 1}`, '-l', `${page + 1}`];
  const ppm = await run('pdftoppm', ['-r', '192', ...only, '-'], pdf);
  const [header = '', width, height] = /^P6\s(\d+) (\d+)\s255\s/.exec(ppm.toString('latin1', 0, 30)) ?? [];
  return {
    width: Number(width),
    height: Number(height),
    channels: 3,
    dotsPerPixel: 2,
    data: ppm.subarray(header.length),
  };
}
