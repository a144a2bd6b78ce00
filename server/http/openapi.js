// The OpenAPI description, made from the routes' own schemas and served at /v1/openapi.json.
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { isSchema } from 'yup';

import { errorShape, object } from './shapes.js';

const refused = { description: 'Refused or failed', ...object({ error: errorShape }) };

const describeRoute = ({ schema, url, route }) => ({
  url,
  schema: schema && {
    ...schema,
    ...(isSchema(schema.body) && { body: convertSchema(schema.body) }),
    response: { ...schema.response, default: refused },
    security: route.config?.access === 'public' ? [] : [{ token: [] }],
  },
});

export async function describeApi(app, { settings }) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Passada', version: '1' },
      servers: [{ url: settings.publicUrl }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });

  let written;
  app.get(
    '/v1/openapi.json',
    {
      config: { access: 'public' },
      schema: {
        summary: 'This description',
        response: { 200: { type: 'object', additionalProperties: true } },
      },
    },
    (_, reply) =>
      reply.type('application/json').send((written ??= Buffer.from(JSON.stringify(app.swagger())))),
  );
}
