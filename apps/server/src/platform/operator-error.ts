/** Something the person at the command line can mend. It is printed as it is, with no stack. */
export class OperatorError extends Error {}
