import { Card, Row, Stack, TextField } from '../../ui';
import { SuggestionChips } from './SuggestionChips';
import { useEntryForm } from './useEntryForm';

export function PersonFields() {
  const { getTextProps } = useEntryForm();
  return (
    <Card>
      <TextField {...getTextProps('person_name')} autoCapitalize="words" autoCorrect={false} />
      <SuggestionChips field="person_name" />
      <Row align="flex-start">
        <Stack fill>
          <TextField {...getTextProps('role')} />
        </Stack>
        <Stack fill>
          <TextField {...getTextProps('organization')} autoCapitalize="words" />
        </Stack>
      </Row>
      <TextField {...getTextProps('purpose')} />
    </Card>
  );
}
