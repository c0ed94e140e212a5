import { useTranslation } from 'react-i18next';

import type { ImportOptions, ImportPreview } from '../../api/types';
import { formatDecimal, formatLongDate } from '../../i18n/format';
import { ChoiceRow, ListGroup, Section, SegmentedControl, Text } from '../ui';

interface QuestionProps<Answer> {
  title: string;
  ambiguity: NonNullable<ImportPreview['ambiguous_date']>;
  answers: { value: Answer; description: string }[];
  formatReading: (reading: string) => string;
  answer: Answer | null | undefined;
  onAnswer: (answer: Answer) => void;
}

/** Shows one value of the file under each of its readings. Neither is chosen for the user. */
function Question<Answer extends string>(props: QuestionProps<Answer>) {
  const { title, ambiguity, answers, formatReading, answer, onAnswer } = props;
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <Text variant="secondary" color="secondary">
        {t('imports.question', { row: ambiguity.row_number, value: ambiguity.value })}
      </Text>
      <ListGroup>
        {answers.map(({ value, description }) => (
          <ChoiceRow
            key={value}
            control="radio"
            title={formatReading(ambiguity.readings[value] ?? '')}
            subtitle={description}
            isChecked={answer === value}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface ImportQuestionsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

export function ImportQuestions({ preview, options, onChange }: ImportQuestionsProps) {
  const { t } = useTranslation();
  return (
    <>
      {preview.ambiguous_date && (
        <Question
          title={t('imports.dates.title')}
          ambiguity={preview.ambiguous_date}
          answers={[
            { value: 'day_first', description: t('imports.dates.dayFirst') },
            { value: 'month_first', description: t('imports.dates.monthFirst') },
          ]}
          formatReading={formatLongDate}
          answer={options.date_order}
          onAnswer={answer => onChange({ date_order: answer })}
        />
      )}
      {preview.ambiguous_number && (
        <Question
          title={t('imports.numbers.title')}
          ambiguity={preview.ambiguous_number}
          answers={[
            { value: ',', description: t('imports.numbers.comma') },
            { value: '.', description: t('imports.numbers.point') },
          ]}
          formatReading={formatDecimal}
          answer={options.decimal_separator}
          onAnswer={answer => onChange({ decimal_separator: answer })}
        />
      )}
      {preview.positive_amounts && (
        <Section title={t('imports.amounts.title')}>
          <SegmentedControl
            label={t('imports.amounts.title')}
            options={[
              { value: 'cost', label: t('imports.amounts.cost') },
              { value: 'income', label: t('imports.amounts.income') },
            ]}
            value={options.positive_amounts ?? preview.positive_amounts}
            onChange={direction => onChange({ positive_amounts: direction })}
          />
        </Section>
      )}
    </>
  );
}
