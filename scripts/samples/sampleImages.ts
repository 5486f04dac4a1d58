const svg = (width: number, height: number, art: string) =>
  `data:image/svg+xml;base64,${Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${art}</svg>`,
  ).toString('base64')}`;

/** By the names that sample values use. The seal is on white paper, as a photographed one is. */
export const sampleImages = {
  seal: svg(
    200,
    200,
    `<rect width="200" height="200" fill="#fff"/><circle cx="100" cy="100" r="86" fill="none" stroke="#e0484d" stroke-width="8"/>
     <g fill="#e0484d" font-size="60" font-weight="700" font-family="serif" text-anchor="middle"><text x="100" y="92">가나</text><text x="100" y="154">상사</text></g>`,
  ),
  photo: svg(
    300,
    400,
    `<rect width="300" height="400" fill="#dfe7ee"/><circle cx="150" cy="160" r="72" fill="#9fb0bf"/><ellipse cx="150" cy="400" rx="130" ry="150" fill="#7c8fa1"/>`,
  ),
};
