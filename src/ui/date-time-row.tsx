import type { ReactNode } from 'react';

import { useServices, type DateTimeFieldProps } from '@/services/services';

import { Row, Text } from './primitives';

/** A labelled row with the platform's date or time picker. */
export function DateTimeRow(props: DateTimeFieldProps): ReactNode {
  const { DateTimeField } = useServices();
  return (
    <Row minHeight={56} justifyContent="space-between" gap="m">
      <Text flexShrink={1}>{props.label}</Text>
      <DateTimeField {...props} />
    </Row>
  );
}
