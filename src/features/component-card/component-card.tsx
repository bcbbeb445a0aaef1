import type { ReactElement, ReactNode } from 'react';

import { getComponent } from '@/features/catalog/components';
import { ComponentNotes } from '@/features/notes/component-notes';

import { CardFooter } from './card-footer';
import type { DeviceSelection } from './card-heading';
import { CardSummary } from './card-summary';
import { CodeSection } from './code-section';
import { FailureSection } from './failure-section';
import { FunctionSection } from './function-section';
import { MaintenanceSection } from './maintenance-section';
import { OperatorSection } from './operator-section';
import { SafetySection } from './safety-section';
import { SectionScroller, type SectionScrollerHost } from './section-scroller';

interface ComponentCardProps extends DeviceSelection, SectionScrollerHost {
  /** Scrolls with the card, above its actions. */
  header?: ReactNode;
  /** False where the host shows `CardSummary` elsewhere. */
  hasSummary?: boolean;
  onLocate: () => void;
  onOpenComponent: (componentId: string) => void;
}

/** The reference card of a device's component, for the sheet and for the full screen. */
export function ComponentCard({
  device,
  onSelectDevice,
  header,
  hasSummary = true,
  onLocate,
  onOpenComponent,
  ...host
}: ComponentCardProps): ReactElement {
  const component = getComponent(device.componentId);
  return (
    <SectionScroller
      key={component.id}
      {...host}
      header={
        <>
          {header}
          {hasSummary && <CardSummary device={device} onLocate={onLocate} />}
          <ComponentNotes componentId={component.id} />
        </>
      }
      sections={[
        { label: 'Function', content: <FunctionSection device={device} onSelectDevice={onSelectDevice} /> },
        { label: 'Intervals', content: <MaintenanceSection tasks={component.maintenance} /> },
        { label: 'Failures', content: <FailureSection failureModes={component.failureModes} /> },
        { label: 'Safety', content: <SafetySection precautions={component.safety} /> },
        { label: 'Operating', content: <OperatorSection notes={component.operatorNotes} /> },
        { label: 'Codes', content: <CodeSection references={component.codeRefs} /> },
      ]}
      footer={<CardFooter component={component} onOpenComponent={onOpenComponent} />}
    />
  );
}
