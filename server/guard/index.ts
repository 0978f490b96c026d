export { agreesWithVerdict } from './agrees-with-verdict';
export { claimsProgress } from './claims-progress';
export { revealsAnswer } from './reveals-answer';
export { statesFalseSum } from './states-false-sum';
export { unfitReason } from './unfit-reason';
export { isUnsafe } from './unsafe';
