import { findAmount, findPercent, toMajorUnits } from './amounts';

function accrueInterest(principal, percent, yearCount) {
  let interest = 0;
  for (let year = 1; year <= yearCount; year += 1) {
    interest += (principal * percent) / 100;
  }
  return interest;
}

export function solveInterest({ numbers: [principal, yearCount, percent] }) {
  return toMajorUnits(accrueInterest(principal, percent, yearCount));
}

export function solveBalance({ numbers: [principal, yearCount, percent] }) {
  return toMajorUnits(
    principal + accrueInterest(principal, percent, yearCount),
  );
}

export function solvePrincipal({ numbers: [percent, interest, yearCount] }) {
  return findAmount(
    principal => accrueInterest(principal, percent, yearCount),
    interest,
  );
}

export function solveInterestRate({
  numbers: [principal, interest, yearCount],
}) {
  return findPercent(
    percent => accrueInterest(principal, percent, yearCount),
    interest,
  );
}
