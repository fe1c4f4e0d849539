/** Builds a topic's solver from one solver per form. */
export function dispatchByForm(solvers) {
  return view => {
    if (!solvers[view.form]) {
      throw new Error(`No solver for form "${view.form}"`);
    }
    return solvers[view.form](view);
  };
}
