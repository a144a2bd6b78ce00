// Asks when the athlete can train.
import ScheduleFields from '../../../src/components/profile/ScheduleFields';
import Card from '../../../src/components/ui/Card';

export default function ScheduleStep({ form }) {
  return (
    <Card>
      <ScheduleFields form={form} />
    </Card>
  );
}
