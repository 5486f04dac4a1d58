import { View } from 'react-native';

/** Keeps its props, so `getByLabelText('PDF 미리보기').props.source.html` is the page on show. */
export function WebView(props: object) {
  return <View testID="web-view" {...props} />;
}
