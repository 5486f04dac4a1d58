/** `fonts.ready` will not do: it is already settled in a frame whose text has not been laid out yet. */
export const loadFrameFonts = ({ contentDocument }: HTMLIFrameElement) =>
  Promise.all([...(contentDocument?.fonts ?? [])].map((face) => face.load()));
