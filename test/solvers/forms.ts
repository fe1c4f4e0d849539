/** Creates a topic's solver that dispatches on `view.form`. Other forms go to `defaultSolver`. */
export function createFormSolver(solversByForm, defaultSolver) {
  return view => {
    const solve = solversByForm[view.form] ?? defaultSolver;
    if (!solve) {
      throw new Error(`No solver for form "${view.form}"`);
    }
    return solve(view);
  };
}
