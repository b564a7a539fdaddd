import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SignaturePad } from './SignaturePad';

jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }) => {
    const { View } = require('react-native');
    ref.current = { injectJavaScript: () => {} };
    return <View testID="webView" {...props} />;
  },
}));

function renderPad() {
  const props = { ref: createRef(), onChange: jest.fn() };
  render(<SignaturePad {...props} />);
  return props;
}

function postMessage(data) {
  fireEvent(screen.getByTestId('webView'), 'message', {
    nativeEvent: { data },
  });
}

test.each([
  ['data:image/png;base64,AAAA', 'data:image/png;base64,AAAA'],
  ['EMPTY', null],
])('a read answered with %s resolves to %s', async (message, expected) => {
  const signature = renderPad().ref.current.readSignature();
  postMessage(message);
  expect(await signature).toBe(expected);
});

test('reports whether the pad has strokes', () => {
  const { onChange } = renderPad();
  postMessage('END');
  postMessage('CLEAR');
  expect(onChange.mock.calls).toEqual([[true], [false]]);
});
