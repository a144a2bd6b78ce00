// A workout's charts, under one cursor. `children` stand between the comparison and the others.
import { useMemo, useState } from 'react';

import Card from '../../../../src/components/ui/Card';
import { useText } from '../../../../src/hooks/useText';
import { comparisonOf } from '../../../../src/lib/review/comparison';
import { curvesOf } from '../../../../src/lib/workouts/curves';
import CurveChart from '../CurveChart';
import PlannedAndDone from './PlannedAndDone';

export default function Charts({ workout, review, children }) {
  const words = useText();
  const [markS, onMark] = useState(null);
  const curves = useMemo(() => curvesOf(workout, words), [workout, words]);
  const comparison = comparisonOf({ workout, review, curves }, words);
  const others = curves.filter((curve) => curve !== comparison?.curve);

  return (
    <>
      {comparison !== null && (
        <PlannedAndDone
          workout={workout}
          review={review}
          comparison={comparison}
          cursor={{ markS, onMark }}
        />
      )}
      {children}
      {others.length > 0 && (
        <Card>
          {others.map((curve) => (
            <CurveChart key={curve.key} curve={curve} markS={markS} onMark={onMark} />
          ))}
        </Card>
      )}
    </>
  );
}
