import { expect, it } from 'vitest';

import { createItem, useTestFeed } from '../support/test-content.ts';

const { publish, getItem } = useTestFeed();

async function publishHours(openingHours: string) {
  await publish(createItem('venue/a', { openingHours }));
  return (await getItem('a')).openingIntervals;
}

it("keeps Friday's night open when Saturday has its own rule", async () => {
  const [friday] = await publishHours('Fr 22:00-05:00; Sa 22:00-05:00');

  expect(friday).toEqual({ start: '2027-01-08T21:00:00.000Z', end: '2027-01-09T04:00:00.000Z' });
});

it.each(['Mo-Fr 9-5', 'Mo-Fr 9:00-5:00', 'Mo-Fr 10:00-6:00', 'Mo-Fr 11-10', 'Mo 9-12,2-6'])(
  'reports that "%s" may be meant for the 12-hour clock',
  async (value) => {
    await expect(publishHours(value)).rejects.toThrow('openingHours: expected 24-hour times');
  },
);

it.each(['Mo-Fr 9-17', 'Mo-Fr 9:00-12:00', 'Fr 22-5', 'Mo-Su 09:00-05:00', '24/7; Jan 1-5 off'])(
  'accepts "%s"',
  async (value) => {
    expect(await publishHours(value)).not.toHaveLength(0);
  },
);
