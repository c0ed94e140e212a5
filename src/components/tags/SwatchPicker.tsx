import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes, swatches } from '../../theme';
import { Field, Icon, Row, Touchable } from '../ui';

const SWATCH_NAMES = Object.keys(swatches) as (keyof typeof swatches)[];

interface SwatchPickerProps {
  label: string;
  color: string;
  onChange: (color: string) => void;
}

export function SwatchPicker({ label, color, onChange }: SwatchPickerProps) {
  const { t } = useTranslation();
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {SWATCH_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`tags.colors.${name}`)}
            aria-checked={swatches[name] === color}
            onPress={() => onChange(swatches[name])}
            style={[styles.swatch, { backgroundColor: swatches[name] }]}
          >
            {swatches[name] === color && <Icon name="checkmark" color="onPrimary" />}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
