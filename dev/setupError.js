/** An environment fault that the developer can fix; printed without a stack trace. */
export class SetupError extends Error {}
