/** A fault that the operator can mend. It is printed as its message alone, with no stack. */
export class OperatorError extends Error {}
