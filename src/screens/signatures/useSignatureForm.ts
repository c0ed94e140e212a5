import { useFormik, type FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';

import type { Entry } from '../../api/types';
import { hasEnoughInk } from '../../domain/signatures/ink';
import { isSameVersion } from '../../domain/signatures/status';
import type { Point } from '../../domain/strokes';
import { validateName } from '../../i18n/validateName';
import { useWorkspace } from '../../store/contexts';

export type SignerKind = 'member' | 'guest';

export interface SignatureValues {
  signer: SignerKind;
  strokes: Point[][];
  typedName: string;
  /** The copy on screen when the signer ticked the confirmation. A later edit voids the tick. */
  confirmedEntry: Entry | null;
}

export function useSignatureForm(
  entry: Entry,
  initialSigner: SignerKind,
  onSubmit: (values: SignatureValues) => void,
) {
  const { t } = useTranslation();
  const { user } = useWorkspace();

  const createValues = (signer: SignerKind): SignatureValues => ({
    signer,
    strokes: [],
    typedName: signer === 'member' ? user.display_name : '',
    confirmedEntry: null,
  });
  const isConfirmed = ({ confirmedEntry }: SignatureValues) =>
    confirmedEntry !== null && isSameVersion(confirmedEntry, entry);

  function findErrors(values: SignatureValues) {
    return {
      strokes: hasEnoughInk(values.strokes) ? undefined : t('signatures.form.signatureRequired'),
      typedName: validateName(values.typedName, t('signatures.form.nameRequired')),
      confirmedEntry: isConfirmed(values) ? undefined : t('signatures.form.confirmationRequired'),
    };
  }

  const form = useFormik({
    initialValues: createValues(initialSigner),
    validate: (values): FormikErrors<SignatureValues> =>
      Object.fromEntries(Object.entries(findErrors(values)).filter(([, message]) => message)),
    onSubmit,
  });

  return {
    values: form.values,
    /** Empty until the first attempt to sign. */
    errors: form.submitCount > 0 ? findErrors(form.values) : undefined,
    isConfirmed: isConfirmed(form.values),
    isDirty: form.dirty,
    submitForm: form.submitForm,
    changeValues: (changes: Partial<SignatureValues>) =>
      void form.setValues(values => ({ ...values, ...changes })),
    /** Starts over, so that nobody signs with another person's strokes. */
    changeSigner: (signer: SignerKind) => form.resetForm({ values: createValues(signer) }),
  };
}
