import { splitInstruction } from '../lib/splitInstruction';

it.each([
  ['Call the duty pharmacist, 4410.', ['4410']],
  ['Lift service: +41 44 555 01 23.', ['+41 44 555 01 23']],
  ['Call 044 555 01 23 or 4701', ['044 555 01 23', '4701']],
  ['Call 555-0123 (night: +1 (212) 555-0199)', ['555-0123', '+1 (212) 555-0199']],
  ['Tel.4410 anrufen', ['4410']],
  ['Llame al 4410 a mediodía', ['4410']],
  ['内線4410に電話', ['4410']],
  ['Move stock to fridge 2.', []],
  ['Keep it below 250 Pa, 100 °C and 1500rpm', []],
  ['Set 230.5 on AHU-204 before 2030-01-31', []],
])('finds the numbers in %j', (instruction, expectedNumbers) => {
  const parts = splitInstruction(instruction);

  expect(parts.filter(part => part.isDialable).map(part => part.text)).toEqual(expectedNumbers);
  expect(parts.map(part => part.text).join('')).toBe(instruction);
});
