// Sorts a batch into the items that can be kept and those that are skipped, each with its reason.
import { describeProblem } from '@passada/domain/fields';
import { ValidationError } from 'yup';

import { Refusal } from '../core/refusal.js';

function reasonFor(error, scope) {
  if (error instanceof Refusal) {
    return { code: error.code, message: scope.t(`errors.${error.code}`, error.values) };
  }
  if (!ValidationError.isError(error)) throw error;
  const message = describeProblem({ path: error.path, message: error.errors[0] }, scope);
  return { code: 'invalid', message };
}

/** `read` turns an item into what is kept, or throws a Refusal or a ValidationError. */
export function sift(scope, items, read) {
  const [kept, skipped] = [[], []];
  items.forEach((item, index) => {
    try {
      kept.push(read(item));
    } catch (error) {
      const externalId = typeof item?.externalId === 'string' ? item.externalId : null;
      skipped.push({ index, externalId, ...reasonFor(error, scope) });
    }
  });
  return { kept, skipped };
}
