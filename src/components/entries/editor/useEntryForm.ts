import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { parseAmount, parseQuantity, toDecimalInput } from '../../../domain/entries/decimals';
import type { EntryFormValues } from '../../../domain/entries/form';
import type { EntryProblem } from '../../../domain/entries/validation';

export type TextFieldName =
  | 'text'
  | 'item_name'
  | 'sku'
  | 'quantity'
  | 'unit'
  | 'person_name'
  | 'role'
  | 'organization'
  | 'purpose'
  | 'amount'
  | 'supplier';

const DECIMAL_PARSERS = { amount: parseAmount, quantity: parseQuantity };

/** The editor's form, for the components inside it. */
export function useEntryForm() {
  const { t } = useTranslation();
  const { values, errors, touched, submitCount, setValues, setFieldTouched } =
    useFormikContext<EntryFormValues>();

  function changeValues(changes: Partial<EntryFormValues>) {
    void setValues(latestValues => ({ ...latestValues, ...changes }));
  }

  /** A length limit shows at once. Other problems wait until the user leaves the field or saves. */
  function getError(name: keyof EntryFormValues): string | undefined {
    const problem = errors[name] as EntryProblem | undefined;
    const isDue = submitCount > 0 || touched[name] || problem?.endsWith('TooLong');
    return problem && isDue ? t(`entries.problems.${problem}`) : undefined;
  }

  function getTextProps(name: TextFieldName) {
    return {
      label: t(`entries.fields.${name}`),
      value: values[name],
      error: getError(name),
      onChangeText: (text: string) => changeValues({ [name]: text }),
    };
  }

  /** On blur, the field shows the value as it was understood. */
  function getDecimalProps(name: keyof typeof DECIMAL_PARSERS) {
    function showParsedValue() {
      const decimal = DECIMAL_PARSERS[name](values[name], values.decimal_separator);
      if (decimal !== null) {
        changeValues({ [name]: toDecimalInput(decimal, values.decimal_separator) });
      } else if (values[name] !== '') {
        void setFieldTouched(name);
      }
    }
    return { ...getTextProps(name), inputMode: 'decimal' as const, onBlur: showParsedValue };
  }

  return { values, changeValues, getError, getTextProps, getDecimalProps };
}
