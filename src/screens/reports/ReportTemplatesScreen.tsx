import { useTranslation } from 'react-i18next';

import { describeTemplate, TemplateTile } from '../../components/reports/TemplateTile';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  UnavailableScreen,
} from '../../components/ui';
import { useReportTemplates } from '../../hooks/useReports';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';

export function ReportTemplatesScreen({ navigation }: ScreenProps<'ReportTemplates'>) {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { templates, error, refetch } = useReportTemplates();
  const title = t('reports.templates.title');
  if (!can('manage_templates')) {
    return <UnavailableScreen title={title} reason="notAllowed" />;
  }

  const footer = (
    <Button
      fill
      icon="add"
      label={t('reports.templates.new')}
      onPress={() => navigation.navigate('ReportTemplateForm')}
    />
  );
  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <ScrollContent>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {templates?.length === 0 && (
          <EmptyState
            icon="color-palette-outline"
            title={t('reports.templates.empty.title')}
            message={t('reports.templates.empty.message')}
          />
        )}
        {templates && templates.length > 0 && (
          <ListGroup>
            {templates.map(template => (
              <ListRow
                key={template.id}
                leading={<TemplateTile color={template.header_color} />}
                title={template.name}
                subtitle={describeTemplate(template)}
                onPress={() =>
                  navigation.navigate('ReportTemplateForm', { templateId: template.id })
                }
              />
            ))}
          </ListGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
