import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportOptions } from '../../domain/reports/reports';
import type { Orientation, ReportTemplate } from '../../domain/reports/templates';
import { useWorkspace } from '../../store/contexts';
import { ChoiceRow, ListGroup, ListRow, OptionSheet, Section } from '../ui';
import { OrientationControl } from './OrientationControl';
import { describeTemplate, TemplateTile } from './TemplateTile';

interface DesignSectionProps {
  templates: ReportTemplate[];
  /** Undefined for the standard template. */
  template: ReportTemplate | undefined;
  orientation: Orientation;
  includesComments: boolean;
  onChange: (options: Partial<ReportOptions>) => void;
}

export function DesignSection(props: DesignSectionProps) {
  const { templates, template, orientation, includesComments, onChange } = props;
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const standardOption = {
    value: null,
    label: t('reports.templates.standard'),
    description: t('reports.templates.standardDescription'),
    leading: <TemplateTile />,
  };
  const savedOptions = templates.map(saved => ({
    value: saved.id,
    label: saved.name,
    description: describeTemplate(saved),
    leading: <TemplateTile color={saved.header_color} />,
  }));
  const hasTemplates = templates.length > 0;

  return (
    <Section title={t('reports.design')}>
      <OrientationControl
        orientation={orientation}
        onChange={newOrientation => onChange({ orientation: newOrientation })}
      />
      <ListGroup>
        <ListRow
          icon="color-palette-outline"
          title={t('reports.template')}
          value={template?.name ?? standardOption.label}
          onPress={() => setIsChoosing(true)}
        />
        <ChoiceRow
          control="switch"
          icon="chatbubble-outline"
          title={t('reports.includesComments')}
          isChecked={includesComments}
          onPress={() => onChange({ includesComments: !includesComments })}
        />
        {can('manage_templates') && (
          <ListRow
            icon={hasTemplates ? 'options-outline' : 'add-circle-outline'}
            title={hasTemplates ? t('reports.templates.manage') : t('reports.templates.new')}
            onPress={() =>
              hasTemplates
                ? navigation.navigate('ReportTemplates')
                : navigation.navigate('ReportTemplateForm')
            }
          />
        )}
      </ListGroup>
      {isChoosing && (
        <OptionSheet
          title={t('reports.template')}
          options={[standardOption, ...savedOptions]}
          selectedValues={[template?.id ?? null]}
          onSelect={templateId => onChange({ templateId, orientation: null })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
