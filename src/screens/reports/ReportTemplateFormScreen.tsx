import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnloadedScreen } from '../../components/entries/UnloadedScreen';
import { ColumnEditor } from '../../components/reports/ColumnEditor';
import { FormWithAside } from '../../components/reports/FormWithAside';
import { OrientationControl } from '../../components/reports/OrientationControl';
import { ReportPreview } from '../../components/reports/ReportPreview';
import { SwatchPicker } from '../../components/tags/SwatchPicker';
import {
  Button,
  ErrorNotice,
  Field,
  Header,
  ListGroup,
  ListRow,
  Screen,
  Section,
  TextField,
  UnavailableScreen,
} from '../../components/ui';
import { LogoField } from '../../components/workspaces/LogoField';
import { INITIAL_REPORT_OPTIONS } from '../../domain/reports/reports';
import {
  findTemplateProblems,
  getTemplateFields,
  INITIAL_COLUMNS,
  type ReportTemplate,
  type TemplateFields,
} from '../../domain/reports/templates';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecord } from '../../hooks/useLocalQuery';
import { useReportOptions } from '../../hooks/useReports';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { requestConfirmation, showToast } from '../../store/feedbackStore';
import { swatches, useIsWide } from '../../theme';
import {
  createReportTemplate,
  deleteReportTemplate,
  updateReportTemplate,
} from '../../usecases/reportTemplates';

const NEW_TEMPLATE: TemplateFields = {
  name: '',
  title: '',
  logo: null,
  columns: INITIAL_COLUMNS,
  header_color: swatches.blue,
  orientation: 'portrait',
};

function DeleteRow({ template, onDeleted }: { template: ReportTemplate; onDeleted: () => void }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('reports.templates.deleteTitle', { name: template.name }),
      message: t('reports.templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteReportTemplate(context, template.id);
      onDeleted();
    }
  });
  return (
    <ListGroup>
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('reports.templates.delete')}
        onPress={deletion.run}
      />
    </ListGroup>
  );
}

function TemplateForm({ template, title }: { template: ReportTemplate | null; title: string }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [options = INITIAL_REPORT_OPTIONS, setOptions] = useReportOptions();
  // A pull may change `template` while the form is open. Edits are relative to what the user saw.
  const [base] = useState(template);
  const form = useFormik<TemplateFields>({
    initialValues: getTemplateFields(base ?? NEW_TEMPLATE),
    validate: findTemplateProblems,
    onSubmit: async values => saving.run(values),
  });
  const liftGuard = useDiscardGuard(form.dirty);
  const saving = useAction(
    async (values: TemplateFields) => {
      if (base) {
        await updateReportTemplate(context, base, values);
      } else {
        const templateId = await createReportTemplate(context, values);
        setOptions({ ...options, templateId, orientation: null });
      }
      closeForm();
    },
    { showsErrorInline: true },
  );
  const { values } = form;
  const problems = findTemplateProblems(values);

  function closeForm() {
    liftGuard();
    navigation.goBack();
  }

  function submitForm() {
    const [problem] = Object.values(problems);
    if (problem && !isWide) {
      // The field may be scrolled out of view.
      showToast({ message: t(`reports.templates.problems.${problem}`) });
    }
    void form.submitForm();
  }

  function describeProblem(name: keyof TemplateFields): string | undefined {
    const problem = problems[name];
    const isShown = problem && (form.submitCount > 0 || problem !== 'nameMissing');
    return isShown ? t(`reports.templates.problems.${problem}`) : undefined;
  }

  const setValues = (changes: Partial<TemplateFields>) =>
    void form.setValues({ ...values, ...changes });
  const preview = (
    <Section title={t('reports.preview.title')}>
      <ReportPreview filter={{}} format="pdf" template={values} orientation={values.orientation} />
    </Section>
  );
  const footer = (
    <Button fill label={t('reports.templates.save')} isBusy={saving.isBusy} onPress={submitForm} />
  );

  return (
    <Screen header={<Header leading="close" title={title} />} footer={footer}>
      <FormWithAside aside={isWide && preview}>
        <ErrorNotice error={saving.error} />
        <TextField
          label={t('reports.templates.name')}
          placeholder={t('reports.templates.namePlaceholder')}
          value={values.name}
          error={describeProblem('name')}
          onChangeText={name => setValues({ name })}
        />
        <TextField
          label={t('reports.templates.reportTitle')}
          placeholder={t('reports.standardTitle')}
          value={values.title}
          error={describeProblem('title')}
          onChangeText={newTitle => setValues({ title: newTitle })}
        />
        <LogoField
          workspaceId={context.workspace.id}
          logo={values.logo}
          hint={t('reports.templates.logoHint')}
          onChange={logo => void form.setFieldValue('logo', logo)}
        />
        <SwatchPicker
          label={t('reports.templates.headerColor')}
          color={values.header_color}
          onChange={header_color => setValues({ header_color })}
        />
        <Field label={t('reports.orientation')}>
          <OrientationControl
            orientation={values.orientation}
            onChange={orientation => setValues({ orientation })}
          />
        </Field>
        {!isWide && preview}
        <ColumnEditor
          columns={values.columns}
          error={describeProblem('columns')}
          onChange={columns => setValues({ columns })}
        />
        {base && <DeleteRow template={base} onDeleted={closeForm} />}
      </FormWithAside>
    </Screen>
  );
}

export function ReportTemplateFormScreen({ route }: ScreenProps<'ReportTemplateForm'>) {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const templateId = route.params?.templateId;
  const query = useRecord('report_template', templateId);
  const title = templateId ? t('reports.templates.edit') : t('reports.templates.new');
  if (!can('manage_templates')) {
    return <UnavailableScreen title={title} reason="notAllowed" />;
  }
  if (templateId && !query.data) {
    return <UnloadedScreen title={title} query={query} />;
  }
  return <TemplateForm template={query.data ?? null} title={title} />;
}
