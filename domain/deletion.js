// What the athlete must type to delete their account, for the form and the route.
import * as yup from 'yup';

import { problem, textField } from './fields.js';

export const DELETION_WORD = 'DELETE';

const notTyped = problem('deletionWord', { word: DELETION_WORD });

export const deletionSchema = yup.object({
  confirm: textField(40).required(notTyped).oneOf([DELETION_WORD], notTyped),
});
