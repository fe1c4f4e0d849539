function rejectForm({ form }) {
  throw new Error(`No solver for form "${form}"`);
}

export function createFormSolver(solversByForm, defaultSolver = rejectForm) {
  return view => (solversByForm[view.form] ?? defaultSolver)(view);
}
