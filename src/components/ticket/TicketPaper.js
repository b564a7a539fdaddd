import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, StyleSheet, Text, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { convertToSvgPath } from '../../printing/bitmap';
import { createQrBitmap } from '../../printing/qrCode';
import { isRightToLeft } from '../../printing/textDirection';
import { FLOATING_SHADOW, lightColors, spacing } from '../../theme';

// Paper and ink are the same in both themes.
const PAPER_COLOR = lightColors.paper;
const INK_COLOR = lightColors.text;
const QR_CODE_SIZE = 112;

function TextBlock({ text, label, isBold, isCentered, isInverted, isLarge }) {
  return (
    <Text
      style={[
        styles.text,
        !label && isRightToLeft(text) && styles.rightToLeft,
        isBold && styles.bold,
        isCentered && styles.centered,
        isInverted && styles.inverted,
        isLarge && styles.large,
      ]}
    >
      {label ? <Text style={styles.bold}>{`${label} `}</Text> : null}
      {text}
    </Text>
  );
}

function RuleBlock() {
  return (
    <Svg aria-hidden width="100%" height={14}>
      <Line
        x1="0"
        y1="7"
        x2="100%"
        y2="7"
        stroke={INK_COLOR}
        strokeDasharray="4 2"
      />
    </Svg>
  );
}

function SignatureBlock({ dataUrl }) {
  const { t } = useTranslation('printer');
  return (
    <Image
      alt={t('signature')}
      source={{ uri: dataUrl }}
      resizeMode="contain"
      style={styles.signature}
    />
  );
}

function QrCodeBlock({ url }) {
  const { t } = useTranslation('printer');
  const { size, path } = useMemo(() => {
    const bitmap = createQrBitmap(url, 1);
    return { size: bitmap.height, path: convertToSvgPath(bitmap) };
  }, [url]);
  return (
    <View accessible role="img" aria-label={t('qrCode')} style={styles.qrCode}>
      <Svg
        width={QR_CODE_SIZE}
        height={QR_CODE_SIZE}
        viewBox={`0 0 ${size} ${size}`}
      >
        <Path d={path} fill={INK_COLOR} />
      </Svg>
    </View>
  );
}

const BLOCK_COMPONENTS = {
  text: TextBlock,
  rule: RuleBlock,
  signature: SignatureBlock,
  qrCode: QrCodeBlock,
};

/** @param {{ticket: import('../../printing/ticket').Block[]}} props */
export function TicketPaper({ ticket }) {
  const { t } = useTranslation('printer');
  return (
    <View role="group" aria-label={t('ticket')} style={styles.paper}>
      {ticket.map(({ kind, ...props }, index) => {
        const Block = BLOCK_COMPONENTS[kind];
        return <Block key={index} {...props} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 300,
    padding: spacing.lg,
    backgroundColor: PAPER_COLOR,
    boxShadow: FLOATING_SHADOW,
  },
  text: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    lineHeight: 18,
    color: INK_COLOR,
  },
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
  rightToLeft: { textAlign: 'right' },
  inverted: {
    alignSelf: 'center',
    marginVertical: 2,
    paddingHorizontal: spacing.sm,
    backgroundColor: INK_COLOR,
    color: PAPER_COLOR,
  },
  large: { fontSize: 20, lineHeight: 26 },
  signature: {
    alignSelf: 'center',
    width: 180,
    height: 60,
    marginTop: spacing.sm,
  },
  qrCode: { alignSelf: 'center', margin: spacing.md },
});
