import { ListGroup, ListRow, Sheet, type IconName } from '../../src/components/ui';
import { useFakeStore, type FakeOutcome } from './fakeBilling';

const CHOICES: { outcome: FakeOutcome; title: string; icon: IconName }[] = [
  { outcome: 'approved', title: 'Approve the purchase', icon: 'checkmark-circle-outline' },
  { outcome: 'pending', title: 'Leave it pending until restored', icon: 'hourglass-outline' },
  { outcome: 'declined', title: 'Decline the payment', icon: 'card-outline' },
  { outcome: 'forged', title: 'Return an invalid receipt', icon: 'receipt-outline' },
  { outcome: 'unreachable', title: 'Lose the connection', icon: 'cloud-offline-outline' },
];

/** Stands in for the app store's payment sheet. */
export function FakeStoreSheet() {
  const resolveOutcome = useFakeStore(state => state.resolveOutcome);
  if (!resolveOutcome) {
    return null;
  }
  return (
    <Sheet
      title="Test store"
      subtitle="Nothing is charged. Choose what the store answers."
      onClose={() => resolveOutcome('cancelled')}
    >
      <ListGroup>
        {CHOICES.map(({ outcome, ...row }) => (
          <ListRow key={outcome} {...row} trailing={null} onPress={() => resolveOutcome(outcome)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
