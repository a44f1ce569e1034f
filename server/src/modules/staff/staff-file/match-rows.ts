import type { StaffRecord } from '../extension-points';
import { isGeneratedCode, loginKey } from '../staff-record';
import type { StaffRow } from './read-staff-file';

/** What is left of 00417 once a spreadsheet has taken it for a number. */
export const withoutZeros = (codeKey: string) => codeKey.replace(/^0+(?=.)/, '');

/** Accents count, since Ánh and Anh are two people. */
const namesAnother = ({ values: { fullName } }: StaffRow, person: StaffRecord) =>
  fullName !== undefined && loginKey(fullName) !== loginKey(person.fullName);

/**
 * Makes the function that finds who a row is about: by code, else by e-mail, or null for somebody
 * new. It notes on the row what stands in the way. Rows must come in the file's order.
 */
export function rowMatcher(people: StaffRecord[]) {
  const byCode = new Map(people.map((person) => [person.codeKey, person]));
  const byBareCode = new Map(people.map((person) => [withoutZeros(person.codeKey), person]));
  const byEmail = new Map(people.map((person) => [person.email, person]));
  const earlierRows = new Map<string, StaffRow>();

  function earlierRowWith(key: string, row: StaffRow) {
    const earlier = earlierRows.get(key);
    if (!earlier) earlierRows.set(key, row);
    return earlier;
  }

  function checkCode(row: StaffRow, code: string) {
    const key = loginKey(code);
    const earlier = earlierRowWith(`code ${withoutZeros(key)}`, row);
    const lookalike = byBareCode.get(withoutZeros(key));
    if (!byCode.has(key) && lookalike) {
      return `${lookalike.fullName} has ${lookalike.employeeCode}, which differs only by leading zeros. Format the column as text and restore them`;
    }
    // Two existing people may differ by their zeros alone.
    const repeated = byCode.has(key) ? earlierRowWith(`exact ${key}`, row) : earlier;
    return (
      repeated && `Row ${repeated.number} already has the code ${repeated.values.employeeCode}`
    );
  }

  return (row: StaffRow): StaffRecord | null => {
    const { values, problems } = row;
    const { employeeCode, email } = values;
    if (!employeeCode && !email) {
      if (!problems.email) problems.employeeCode ??= 'Give a code or an e-mail address to match on';
      return null;
    }

    const codeProblem = employeeCode && checkCode(row, employeeCode);
    if (codeProblem) problems.employeeCode = codeProblem;
    const sameEmail = email && earlierRowWith(`email ${email}`, row);
    if (sameEmail) problems.email = `Row ${sameEmail.number} already has ${email}`;

    const emailHolder = email ? byEmail.get(email) : undefined;
    let person = employeeCode ? byCode.get(loginKey(employeeCode)) : emailHolder;
    // With another code, it may be somebody new who has inherited a mailbox.
    if (!person && emailHolder?.status === 'active') {
      const isRenumbered =
        !namesAnother(row, emailHolder) || isGeneratedCode(emailHolder.employeeCode);
      if (isRenumbered) person = emailHolder;
    }
    if (person?.status === 'disabled' && namesAnother(row, person)) {
      problems.fullName = `This row is about ${person.fullName}, who has left. Give somebody new a code and an e-mail address of their own`;
    }
    if (emailHolder && emailHolder !== person) {
      problems.email ??= `${emailHolder.fullName} (${emailHolder.employeeCode}) already has ${email}`;
    }

    const samePerson = person && earlierRowWith(`person ${person.id}`, row);
    if (samePerson && !problems.email) {
      problems.employeeCode ??= `Row ${samePerson.number} is already about ${person?.fullName}`;
    }
    return samePerson ? null : (person ?? null);
  };
}
