/** Every refused credential gets the same sentence, so that it does not reveal which part was wrong. */
export const SIGN_IN_FAILED_MESSAGE = 'Sign-in failed, try again';
