import { careContactSchema, toDialString } from '@/lib/settings/careContact';

describe.each([
  ['020 7946 0123', '02079460123'],
  ['(555) 010-0199', '5550100199'],
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['(0)20 7946 0123', '02079460123'],
  ['(+44) 20.7946.0123', '+442079460123'],
  ['\u202A+1\u00A0555\u2011010\u20110199\u202C', '+15550100199'],
  ['020 7946 0123 ext. 45', '02079460123,45'],
  ['111', '111'],
])('the number %j', (phoneNumber, expectedDialString) => {
  it('is accepted', () => {
    expect(careContactSchema.isValidSync({ name: 'Ward', phoneNumber })).toBe(true);
  });

  it(`dials ${expectedDialString}`, () => {
    expect(toDialString(phoneNumber)).toBe(expectedDialString);
  });
});

it.each([
  '',
  '12',
  'the ward',
  '020+7946',
  '020 7946 0123 / 020 7946 0456',
  '020 7946 0123/4',
  '020?x=1',
])('rejects the number %j', (phoneNumber) => {
  expect(careContactSchema.isValidSync({ name: 'Ward', phoneNumber })).toBe(false);
});
