import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';

// The screen supplies the frame and the buttons, in the officer's language.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; background: transparent; }
  .m-signature-pad--body canvas { box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, onChange, style }) {
  const canvasRef = useRef(null);
  // The web view answers each read through onOK or onEmpty, in order.
  const resolversRef = useRef([]);

  useImperativeHandle(
    ref,
    () => ({
      clear: () => canvasRef.current.clearSignature(),
      readSignature: () =>
        new Promise(resolve => {
          resolversRef.current.push(resolve);
          canvasRef.current.readSignature();
        }),
    }),
    [],
  );

  function resolveRead(dataUrl) {
    resolversRef.current.shift()?.(dataUrl);
  }

  return (
    <View style={style}>
      <SignatureCanvas
        ref={canvasRef}
        trimWhitespace
        imageType="image/png"
        penColor="black"
        minWidth={1.5}
        maxWidth={3}
        // Keeps a stroke from scrolling the form on Android.
        nestedScrollEnabled
        webStyle={WEB_STYLE}
        onEnd={() => onChange(true)}
        onClear={() => onChange(false)}
        // The pad is empty after a load, also when iOS has restarted the web view.
        onLoadEnd={() => onChange(false)}
        onOK={resolveRead}
        onEmpty={() => resolveRead(null)}
      />
    </View>
  );
}
