// What the sign-in form and its routes accept.
import * as yup from 'yup';

import { optional, problem, REQUIRED, textField, uuidField } from './fields.js';

const whenText = (change) => (value) => (typeof value === 'string' ? change(value) : value);

const email = textField(254)
  .transform(whenText((text) => text.toLowerCase()))
  .required(REQUIRED)
  .email(problem('email'));

const code = textField(40)
  .transform(whenText((text) => text.replace(/[\s-]/g, '')))
  .required(REQUIRED)
  .matches(/^\d{6}$/, problem('code'));

export const codeRequestSchema = yup.object({ email });

/** A phone that sends a random `attemptId` may send the same code again, in case a reply is lost. */
export const codeCheckSchema = yup.object({ email, code, attemptId: optional(uuidField()) });
