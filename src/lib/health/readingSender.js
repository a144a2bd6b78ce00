// Sends a typed reading from the upload queue. The item's summary is the request's body.
import { failure } from '../../services/api';

export const readingSender = (api) => ({
  async send({ summary }, { token }) {
    const reading = await api.post('/v1/health/readings', summary, { token });
    if (!reading?.id) throw failure('unreachable');
  },
});
