import { getDelay } from './delay';

it.each([
  [34, { minutes: 1, color: 'warning' }],
  [29, undefined],
  [-20, undefined],
  [-60, { minutes: -1, color: 'text' }],
  [269, { minutes: 4, color: 'warning' }],
  [270, { minutes: 5, color: 'danger' }],
  [undefined, undefined],
])('reads a delay of %s s as %j', (delaySeconds, expected) => {
  expect(getDelay(delaySeconds)).toEqual(expected);
});
