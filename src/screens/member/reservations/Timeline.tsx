import type { Reservation } from '@domain/model/reservations';
import type { Instant } from '@domain/time/units';

import { Emblem } from '@/components/Emblem';
import { Column, Row } from '@/components/Layout';
import { Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';

import { timelineSteps } from './timelineSteps';

interface TimelineProps {
  reservation: Reservation;
  /** When the next driver's time begins. */
  neighbourFrom?: Instant;
}

export function Timeline({ reservation, neighbourFrom }: TimelineProps) {
  const steps = timelineSteps(reservation, useWords(), neighbourFrom);
  return (
    <Panel role="list">
      {steps.map(({ icon, tone, title, detail }) => (
        <Row key={title} gap={3} role="listitem" accessible>
          <Emblem icon={icon} tone={tone} />
          <Column gap={0} fill>
            <Txt kind="strong">{title}</Txt>
            <Txt kind="small">{detail}</Txt>
          </Column>
        </Row>
      ))}
    </Panel>
  );
}
