import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';

/** Each child is one row. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionHeading variant="overline" title={title} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}
