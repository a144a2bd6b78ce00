// The model and speech servers. Each is null, and its feature unavailable, without an address.
import { MAX_MODEL_WAIT_S } from '@passada/domain/coach/message';
import * as yup from 'yup';

const address = yup.string().matches(/^https?:\/\//, '${path} must start with https:// or http://');

const environmentSchema = yup.object({
  MODEL_URL: address,
  SPEECH_URL: address,
  MODEL_TEMPERATURE: yup.number().typeError('${path} must be a number').min(0).max(2),
  MODEL_TIMEOUT_S: yup
    .number()
    .typeError('${path} must be a number')
    .positive()
    .max(MAX_MODEL_WAIT_S)
    .default(25),
});

export function readSettings(environment) {
  const env = environmentSchema.validateSync(environment, { abortEarly: false });
  const timeoutMs = Math.round(env.MODEL_TIMEOUT_S * 1000);
  const server = (url, name = 'default', key) => (url ? { url, name, key, timeoutMs } : null);
  const model = server(env.MODEL_URL, env.MODEL_NAME, env.MODEL_KEY);
  return {
    model: model && { ...model, temperature: env.MODEL_TEMPERATURE },
    speech: server(env.SPEECH_URL, env.SPEECH_MODEL, env.SPEECH_KEY),
  };
}
