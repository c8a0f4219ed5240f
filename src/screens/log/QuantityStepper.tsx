import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorMessage } from '../../components/ErrorMessage';
import { IconButton } from '../../components/IconButton';
import { useNativeInputs } from '../../components/inputs/nativeInputs';
import { useInputColors } from '../../components/inputs/useInputColors';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import {
  decreaseQuantity,
  increaseQuantity,
  parseQuantity,
  type QuantityScale,
} from '../../domain/events/quantity';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/theme';
import { SHARED_ROW_FONT_SCALE, sizes, spacing, typography } from '../../theme/tokens';

const BUTTON_SIZE = 56;
const PLACEHOLDER = '0';

interface QuantityStepperProps {
  label: string;
  unit: string;
  scale: QuantityScale;
  text: string;
  hint: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** A large optional number that can be stepped with a thumb or typed. */
export function QuantityStepper({
  label,
  unit,
  scale,
  text,
  hint,
  error,
  onChangeText,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const { SheetTextInput } = useNativeInputs();
  const quantity = parseQuantity(text);
  const setQuantity = (next: number | null) => onChangeText(next === null ? '' : formatNumber(next, 2));

  return (
    <Column align="center" gap="xxs">
      <Row justify="space-between" style={styles.controls}>
        <IconButton
          icon="minus"
          label={t('log.quantity.decrease')}
          size={BUTTON_SIZE}
          isDisabled={quantity === null}
          onPress={() => setQuantity(decreaseQuantity(quantity, scale))}
        />
        <Row isFlexible align="flex-end" justify="center">
          <View style={styles.value}>
            {/* This invisible copy gives the input the width of its text. */}
            <Text
              aria-hidden
              variant="display"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.sizer}
            >
              {text || PLACEHOLDER}
            </Text>
            <SheetTextInput
              aria-label={label}
              value={text}
              placeholder={PLACEHOLDER}
              {...inputColors}
              inputMode={Number.isInteger(scale.step) ? 'numeric' : 'decimal'}
              returnKeyType="done"
              selectTextOnFocus
              allowFontScaling={false}
              onChangeText={onChangeText}
              style={[styles.input, { color: error ? colors.error : colors.text }]}
            />
          </View>
          <Text
            aria-hidden
            variant="bodyStrong"
            maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}
            style={styles.unit}
          >
            {unit}
          </Text>
        </Row>
        <IconButton
          icon="plus"
          label={t('log.quantity.increase')}
          size={BUTTON_SIZE}
          isDisabled={quantity !== null && quantity >= scale.max}
          onPress={() => setQuantity(increaseQuantity(quantity, scale))}
        />
      </Row>
      {error ? (
        <ErrorMessage message={Number.isNaN(quantity) ? t('log.quantity.notANumber') : error} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 304 },
  value: { flexShrink: 1, minWidth: sizes.touchTarget },
  sizer: { opacity: 0, paddingHorizontal: spacing.xs },
  input: {
    ...typography.display,
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    textAlign: 'center',
  },
  unit: { flexShrink: 0, paddingBottom: spacing.sm },
});
