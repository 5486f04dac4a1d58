export const theme = {
  color: {
    page: '#F6F6F4',
    card: '#FFFFFF',
    desk: '#E4E6E3',
    ink: '#17221B',
    softInk: '#5B625D',
    hint: '#737373',
    brand: '#2E5A3D',
    brandTint: '#E8F3ED',
    brandWash: '#F0F7F3',
    sage: '#557A60',
    onFill: '#FFFFFF',
    chip: '#F2F2F2',
    error: '#B00020',
    errorTint: '#FCEEEF',
    caution: '#7A4E00',
    cautionTint: '#FBF3E0',
    hairline: 'rgba(0,0,0,0.08)',
    /** What a field is written on. An empty field shows nothing else. */
    writingLine: 'rgba(0,0,0,0.2)',
    scrim: 'rgba(23,34,27,0.45)',
  },
  gap: { tight: 6, snug: 10, card: 14, side: 16, wide: 20 },
  corner: { notice: 14, field: 16, card: 20, round: 999 },
  lift: { card: '0 6px 16px rgba(0,0,0,0.035)', floating: '0 8px 18px rgba(0,0,0,0.16)' },
  type: {
    display: { fontSize: 22, lineHeight: 30, fontWeight: '800', letterSpacing: -0.6 },
    heading: { fontSize: 18, lineHeight: 25, fontWeight: '800', letterSpacing: -0.3 },
    title: { fontSize: 16, lineHeight: 22, fontWeight: '800', letterSpacing: -0.3 },
    input: { fontSize: 16, lineHeight: 23, fontWeight: '400', letterSpacing: 0 },
    body: { fontSize: 15, lineHeight: 22, fontWeight: '400', letterSpacing: 0 },
    control: { fontSize: 14, lineHeight: 20, fontWeight: '700', letterSpacing: -0.2 },
    note: { fontSize: 13, lineHeight: 19, fontWeight: '400', letterSpacing: 0 },
    detail: { fontSize: 13, lineHeight: 19, fontWeight: '600', letterSpacing: 0 },
    caption: { fontSize: 12, lineHeight: 17, fontWeight: '700', letterSpacing: -0.2 },
  },
  size: {
    target: 44,
    icon: 22,
    bar: 56,
    raisedButton: 64,
    /** A closed row of a table, and the part of it by which it is dragged. */
    row: 58,
    grip: 44,
    /** A form's paper on its card, with the room around it. */
    thumbnail: { width: 88, height: 108 },
    column: 680,
    dialog: 420,
    wideScreen: 720,
    /** Lower than this, a screen that lies on its side keeps its bars thin. */
    shortScreen: 480,
  },
  textScale: {
    /** From here on, things that sat side by side are stacked. */
    large: 1.35,
    /** Bars that stay on screen grow no further, or they would leave no room for the content. */
    barLimit: 1.5,
    /** As in iOS's own type, headings stop growing where body text catches up with them. */
    largestFont: 54,
  },
} as const;

export type Tone = keyof typeof theme.color;
export type TypeStyle = keyof typeof theme.type;
