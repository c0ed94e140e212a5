import { useFormik, type FormikProps } from 'formik';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { validateName } from '../../i18n/validateName';
import { OptionSheet, SelectField, TextField } from '../ui';
import { CurrencySheet, describeCurrency } from './CurrencySheet';
import { LogoField } from './LogoField';

export type WorkspaceSettings = Schemas['WorkspaceSettings'];

/** Geographic zones, without aliases such as `EST`, `US/Eastern` and `Etc/GMT+3`. */
const GEOGRAPHIC_ZONE =
  /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

function describeTimeZone(name: string): string {
  return `${name.split('/').reverse().join(', ').replace(/_/g, ' ')} (${moment.tz(name).format('Z')})`;
}

export function useWorkspaceForm(
  initialValues: WorkspaceSettings,
  onSubmit: (values: WorkspaceSettings) => void,
): FormikProps<WorkspaceSettings> {
  const { t } = useTranslation();
  return useFormik({
    initialValues,
    validate({ name }) {
      const error = validateName(name, t('workspaces.nameRequired'));
      return error ? { name: error } : {};
    },
    onSubmit: values => onSubmit(values),
  });
}

export function WorkspaceFields({
  workspaceId,
  form,
}: {
  workspaceId: string;
  form: FormikProps<WorkspaceSettings>;
}) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'currency' | 'timeZone' | null>(null);
  const { values, setFieldValue } = form;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <TextField
        label={t('workspaces.name')}
        placeholder={t('workspaces.namePlaceholder')}
        autoCapitalize="words"
        value={values.name}
        error={form.submitCount > 0 ? form.errors.name : undefined}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      <LogoField
        workspaceId={workspaceId}
        logo={values.logo}
        hint={t('workspaces.logoHint')}
        onChange={logo => setFieldValue('logo', logo)}
      />
      <SelectField
        label={t('workspaces.currency')}
        hint={t('workspaces.currencyHint')}
        value={describeCurrency(values.currency)}
        onPress={() => setOpenSheet('currency')}
      />
      <SelectField
        label={t('workspaces.timeZone')}
        value={describeTimeZone(values.time_zone)}
        onPress={() => setOpenSheet('timeZone')}
      />
      {openSheet === 'currency' && (
        <CurrencySheet
          currency={values.currency}
          onSelect={currency => setFieldValue('currency', currency)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'timeZone' && (
        <OptionSheet
          title={t('workspaces.timeZone')}
          options={[
            ...new Set([
              values.time_zone,
              ...moment.tz.names().filter(name => GEOGRAPHIC_ZONE.test(name)),
            ]),
          ].map(value => ({ value, label: describeTimeZone(value) }))}
          selectedValues={[values.time_zone]}
          onSelect={timeZone => setFieldValue('time_zone', timeZone)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
