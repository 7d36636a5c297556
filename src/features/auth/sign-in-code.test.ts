import { parseCodeInput } from './sign-in-code';

describe('parseCodeInput', () => {
  it.each([
    { text: '48', previousCode: '4', expectedCode: '48' },
    { text: '4', previousCode: '48', expectedCode: '4' },
    { text: '482 913', previousCode: '', expectedCode: '482913' },
    { text: '482913 is your Crewglow sign-in code', previousCode: '', expectedCode: '482913' },
    { text: '11482913', previousCode: '11', expectedCode: '482913' },
    { text: '482913', previousCode: '11', expectedCode: '482913' },
    { text: '4829137', previousCode: '482913', expectedCode: '482913' },
  ])('reads "$text" after "$previousCode" as "$expectedCode"', ({ text, previousCode, expectedCode }) => {
    expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
  });
});
