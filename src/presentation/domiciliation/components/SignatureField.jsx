import { useEffect, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import Button from '../../../components/buttons/Button';
import Field from '../../../components/inputs/Field';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { colors, radius, size, space, tones } from '../../../constants/theme';
import { strokePath } from './strokePath';

const PAD_HEIGHT = 180;
const PEN_WIDTH = 2.5;

const within = (value, max) => Math.min(Math.max(value, 0), max);

/** A pad to sign on with a finger. The form gets the drawing as an SVG path. */
const SignatureField = ({ form, name }) => {
  const { t } = useTranslation();
  const {
    field: { onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [strokes, setStrokes] = useState([]);
  const [width, setWidth] = useState(size.column);
  const path = useMemo(() => strokes.map(strokePath).join(''), [strokes]);
  useEffect(() => {
    onChange(path);
  }, [onChange, path]);

  const pen = useMemo(() => {
    const onPad = ({ x, y }) => ({ x: within(x, width), y: within(y, PAD_HEIGHT) });
    return Gesture.Pan()
      .withTestId('signature')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((touch) => setStrokes((drawn) => [...drawn, [onPad(touch)]]))
      .onUpdate((touch) =>
        // Another finger may have pressed Clear in the middle of this stroke.
        setStrokes((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), onPad(touch)]]),
      );
  }, [width]);

  return (
    <Field error={error?.message}>
      <View style={[styles.frame, error && styles.invalid]}>
        <GestureDetector gesture={pen}>
          <View
            accessible
            role="img"
            aria-label={t('domiciliation.signing.pad')}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <View style={styles.baseline} />
            <Svg aria-hidden width="100%" height={PAD_HEIGHT} style={styles.ink}>
              <Path
                d={path}
                fill="none"
                stroke={colors.text}
                strokeWidth={PEN_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </GestureDetector>
        <Row gap="xs" style={styles.foot}>
          <Text variant="caption" color="hint" fill>
            {t('domiciliation.signing.hint')}
          </Text>
          <Button
            variant="link"
            label={t('common.clear')}
            disabled={!path}
            onPress={() => setStrokes([])}
          />
        </Row>
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  frame: {
    borderWidth: size.border,
    borderColor: colors.outline,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  baseline: {
    position: 'absolute',
    right: space.lg,
    bottom: space.huge,
    left: space.lg,
    height: size.border,
    backgroundColor: colors.lineStrong,
  },
  ink: { zIndex: 1 },
  foot: { paddingLeft: space.lg, backgroundColor: tones.lagoon.tint },
});

export default SignatureField;
