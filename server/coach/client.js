// The model and speech servers both speak the OpenAI protocol.
import OpenAI from 'openai';

export const clientFor = ({ url, key }) =>
  new OpenAI({
    baseURL: url,
    // The client insists on a key, and a local server needs none.
    apiKey: key ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });
