/** A request that is turned down. `message` is fit to show; `extra` goes beside `error`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export class InvalidRequest extends Refusal {
  constructor(field: string, problem: string) {
    super(400, 'invalid_request', `${field}: ${problem}`);
  }
}

export class SignInRequired extends Refusal {
  constructor() {
    super(401, 'sign_in_required', 'Sign in to continue.');
  }
}

export class LimitReached extends Refusal {
  constructor(
    message: string,
    readonly retryAfterS: number,
  ) {
    super(429, 'too_many_requests', message);
  }
}

/** Something the operator must put right. The message names the cure and needs no stack trace. */
export class SetupProblem extends Error {}
