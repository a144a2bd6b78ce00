// How long one file may take to read.
import * as yup from 'yup';

const schema = yup.object({
  FILE_TIMEOUT_S: yup.number().typeError('${path} must be a number').integer().min(1).default(30),
});

export const readSettings = (environment) => ({
  fileTimeoutS: schema.validateSync(environment).FILE_TIMEOUT_S,
});
