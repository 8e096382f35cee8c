import { useNavigation } from '@react-navigation/native';
import { Button } from './Button.js';
import { ScrollingEmptyState } from './EmptyState.js';

const NOTICES = {
  assignment: {
    icon: 'clipboard-outline',
    title: 'No longer on your list',
    message: 'The office has removed this assignment or given it to someone else.',
  },
  floorPlan: {
    icon: 'map-outline',
    title: 'This plan was removed',
    message:
      'The office has removed it. Its observations are kept in the assignment, without a pin.',
  },
};

/** Replaces a screen's content once its record is gone. `recordType` is a key of NOTICES. */
export function RemovalNotice({ recordType }) {
  const navigation = useNavigation();
  return (
    <ScrollingEmptyState tone="neutral" {...NOTICES[recordType]}>
      <Button variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
    </ScrollingEmptyState>
  );
}
