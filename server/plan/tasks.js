// The planning that runs in a worker thread: a season of weeks would stall other requests.
export { outlookOf } from '@passada/domain/plan';
